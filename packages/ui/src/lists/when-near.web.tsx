import { type ReactElement, useEffect, useRef, useState } from 'react';

const NEAR = { rootMargin: '800px', scrollMargin: '800px' };
// A browser checks every watched box on each frame, so rows are watched in runs.
const RUN_LENGTH = 20;

const runOf = (index: number) => Math.floor(index / RUN_LENGTH);

interface WhenNearProps {
  estimatedRowHeight: number;
  /** Draws this row wherever it is, as when it is about to take the focus. */
  wantedIndex?: number;
  /** The rows, each with a key. */
  children: ReactElement[];
}

/**
 * The rows of a long list that cannot be recycled, because they keep typed text or their place for Tab.
 * A browser builds them once they come near the window, and lays them out only while they are there.
 */
export function WhenNear({ estimatedRowHeight, wantedIndex = 0, children }: WhenNearProps) {
  const [built, setBuilt] = useState([0]);
  const [build] = useState(() => (run: number) => setBuilt((runs) => [...runs, run]));
  if (!built.includes(runOf(wantedIndex))) build(runOf(wantedIndex));

  const skippable = { contentVisibility: 'auto', containIntrinsicHeight: `auto ${estimatedRowHeight}px` } as const;
  // One flat list, so that a row that moves into another run keeps its state.
  const rows = children.map((row, index) => {
    const run = runOf(index);
    if (built.includes(run)) {
      return (
        <div key={row.key} style={run === 0 || index === wantedIndex ? undefined : skippable}>
          {row}
        </div>
      );
    }
    const height = Math.min(RUN_LENGTH, children.length - index) * estimatedRowHeight;
    return index % RUN_LENGTH === 0 && <Gap key={run} run={run} height={height} onNear={build} />;
  });
  return <>{rows}</>;
}

function Gap({ run, height, onNear }: { run: number; height: number; onNear(run: number): void }) {
  const box = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => {
      if (entries.some(({ isIntersecting }) => isIntersecting)) onNear(run);
    }, NEAR);
    if (box.current) observer.observe(box.current);
    return () => observer.disconnect();
  }, [run, onNear]);
  return <div ref={box} style={{ height }} />;
}
