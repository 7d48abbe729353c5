import { type ReactNode, type RefObject, useLayoutEffect, useState } from 'react';
import { useWindowDimensions, type View, type ViewStyle } from 'react-native';
import { space } from '../theme/tokens';
import { Overlay } from './overlay';

const HEIGHT_MAX = 360;
const WIDTH_MIN = 240;
const GAP = space(1);
const MARGIN = space(2);

interface PopoverProps {
  title: string;
  anchor: RefObject<View | null>;
  /** Without it, the popover is as wide as its anchor. */
  width?: number;
  onClose(): void;
  children: ReactNode;
}

/** Stands below its anchor, or above where there is more room. A sheet on phones. */
export function Popover({ anchor, width: fixedWidth, ...overlay }: PopoverProps) {
  const window = useWindowDimensions();
  const [place, setPlace] = useState<ViewStyle>({ opacity: 0, width: fixedWidth ?? WIDTH_MIN, maxHeight: HEIGHT_MAX });

  useLayoutEffect(() => {
    anchor.current?.measureInWindow((x, y, anchorWidth, anchorHeight) => {
      const width = fixedWidth ?? Math.max(anchorWidth, WIDTH_MIN);
      const left = fixedWidth ? x + anchorWidth - width : x;
      const roomBelow = window.height - y - anchorHeight;
      const below = roomBelow >= Math.min(HEIGHT_MAX + GAP + MARGIN, y);
      setPlace({
        position: 'absolute',
        width,
        left: Math.max(MARGIN, Math.min(left, window.width - width - MARGIN)),
        maxHeight: Math.min(HEIGHT_MAX, (below ? roomBelow : y) - GAP - MARGIN),
        ...(below ? { top: y + anchorHeight + GAP } : { bottom: window.height - y + GAP }),
      });
    });
  }, [anchor, fixedWidth, window]);

  return <Overlay bare officeStyle={place} {...overlay} />;
}
