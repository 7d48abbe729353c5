import { type ReactNode, useEffect, useRef, useState } from 'react';

const NEAR = { rootMargin: '800px', scrollMargin: '800px' };

interface WhenNearProps {
  estimatedHeight: number;
  /** Draws it wherever it is, as for a row that is about to take the focus. */
  atOnce: boolean;
  children: ReactNode;
}

/**
 * A row of a long list that cannot be recycled, because it keeps typed text or its place for Tab.
 * A browser builds it once it comes near the window, and lays it out only while it is there.
 */
export function WhenNear({ estimatedHeight, atOnce, children }: WhenNearProps) {
  const box = useRef<HTMLDivElement>(null);
  const [built, setBuilt] = useState(atOnce);
  if (atOnce && !built) setBuilt(true);

  useEffect(() => {
    if (built || !box.current) return;
    const observer = new IntersectionObserver((entries) => {
      if (entries.some(({ isIntersecting }) => isIntersecting)) setBuilt(true);
    }, NEAR);
    observer.observe(box.current);
    return () => observer.disconnect();
  }, [built]);

  const skippable = { contentVisibility: 'auto', containIntrinsicHeight: `auto ${estimatedHeight}px` } as const;
  return (
    <div ref={box} style={atOnce ? undefined : built ? skippable : { height: estimatedHeight }}>
      {built && children}
    </div>
  );
}
