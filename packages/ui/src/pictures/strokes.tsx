import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PENS } from '../theme/tokens';
import type { Size } from './fitted';

export type Point = [x: number, y: number];

export interface Stroke<Pen extends keyof typeof PENS = keyof typeof PENS> {
  ink: Pen;
  points: Point[];
}

const PEN_WIDTHS_PER_SIDE = 130;

/** Curves from midpoint to midpoint, so that a quick line has no corners. A single point makes a dot. */
function pathOf(points: Point[]): string {
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x + 0.1, y];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${points[0]?.join(' ')}${curves.join('')}`;
}

interface StrokesProps extends Size {
  strokes: readonly Stroke[];
  /** Crops as an image that covers its box does. */
  cover?: boolean;
  ref?: Ref<Svg>;
}

/** Lies over its parent. The points are on a sheet of `width` by `height`. */
export function Strokes({ width, height, strokes, cover, ref }: StrokesProps) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.passive]}>
      <Svg
        ref={ref}
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio={cover ? 'xMidYMid slice' : 'xMidYMid meet'}
      >
        {strokes.map(({ ink, points }, index) => (
          <Path
            key={index}
            d={pathOf(points)}
            fill="none"
            stroke={PENS[ink]}
            strokeWidth={Math.max(width, height) / PEN_WIDTHS_PER_SIDE}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });
