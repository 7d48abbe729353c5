import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type Svg from 'react-native-svg';
import { Fitted, type Size } from './fitted';
import { type Point, type Stroke, Strokes } from './strokes';

const POINTS_MAX = 500;
const STEP_MIN_DP = 2;

export interface InkCanvasHandle {
  /** The strokes alone, on a clear ground, in base64. */
  toPng(): Promise<string>;
}

interface InkCanvasProps<Pen extends Stroke['ink']> extends Size {
  label: string;
  ink: Pen;
  strokes: readonly Stroke[];
  /** A line of more than 500 points comes in several strokes. */
  onStroke(stroke: Stroke<Pen>): void;
  ref?: Ref<InkCanvasHandle>;
  /** What is drawn on. */
  children?: ReactNode;
}

/** A sheet of `width` by `height` whole units, as large as the room allows. It must stand in a `FullScreen`. */
export function InkCanvas<Pen extends Stroke['ink']>(props: InkCanvasProps<Pen>) {
  const { label, width, height, ink, strokes, onStroke, ref, children } = props;
  const svg = useRef<Svg>(null);
  // Touches come faster than renders.
  const line = useRef<Point[]>([]);
  const [shownLine, showLine] = useState<Point[]>([]);

  useImperativeHandle(ref, () => ({
    toPng: () =>
      new Promise((resolve, reject) => {
        if (!svg.current) return reject(new Error('The canvas is not on the screen'));
        // A phone draws in its screen's pixels, and a browser would in the far fewer of CSS.
        svg.current.toDataURL((png) => resolve(png.replace(/\s/g, '')), Platform.select({ web: { width, height } }));
      }),
  }));

  function setLine(points: Point[]): void {
    line.current = points;
    showLine(points);
  }

  function lift(rest: Point[] = []): void {
    if (line.current.length > 0) onStroke({ ink, points: line.current });
    setLine(rest);
  }

  function drawing(unitsPerDp: number) {
    const onSheet = (dp: number, max: number) => Math.round(Math.min(max, Math.max(0, dp * unitsPerDp)));
    function extend({ x, y }: { x: number; y: number }): void {
      const point: Point = [onSheet(x, width), onSheet(y, height)];
      const last = line.current.at(-1);
      if (last && Math.hypot(point[0] - last[0], point[1] - last[1]) < STEP_MIN_DP * unitsPerDp) return;
      setLine([...line.current, point]);
      if (line.current.length === POINTS_MAX) lift([point]);
    }
    return Gesture.Pan()
      .runOnJS(true)
      .withTestId('ink')
      .minDistance(0)
      .maxPointers(1)
      .onBegin(extend)
      .onUpdate(extend)
      .onFinalize(() => lift());
  }

  return (
    <Fitted width={width} height={height}>
      {(box) => (
        <GestureDetector gesture={drawing(width / box.width)}>
          <View accessible role="img" aria-label={label} collapsable={false} style={box}>
            {children}
            <Strokes
              ref={svg}
              width={width}
              height={height}
              strokes={shownLine.length > 0 ? [...strokes, { ink, points: shownLine }] : strokes}
            />
          </View>
        </GestureDetector>
      )}
    </Fitted>
  );
}
