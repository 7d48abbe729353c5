import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Fitted, type Size } from './fitted';
import { clamp, scaled, toggledZoom, type Zoom } from './zoom';

const SWIPE_MIN_DP = 60;

interface ZoomableProps extends Size {
  zoom: Zoom;
  onZoom: Dispatch<SetStateAction<Zoom>>;
  /** Told 1 for a swipe to the left and -1 for one to the right, unless zoomed in. */
  onSwipe(step: number): void;
  children: ReactNode;
}

/** Pinch, double tap and drag, on content of the given proportions. It must stand in a `FullScreen`. */
export function Zoomable({ width, height, zoom, onZoom, onSwipe, children }: ZoomableProps) {
  function gestures(box: Size, room: Size) {
    function inRoom({ scale, x, y }: Zoom): Zoom {
      const slack = (side: keyof Size) => Math.max(0, box[side] * scale - room[side]) / 2;
      return { scale, x: clamp(x, -slack('width'), slack('width')), y: clamp(y, -slack('height'), slack('height')) };
    }
    const fromMiddle = (x: number, y: number) => [x - room.width / 2, y - room.height / 2] as const;

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        onZoom((now) => inRoom(scaled(now, scaleChange, ...fromMiddle(focalX, focalY)))),
      );
    const drag = Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY, numberOfPointers }) =>
        onZoom(({ scale, x, y }) =>
          scale === 1 && numberOfPointers === 1
            ? { scale, x: x + changeX, y }
            : inRoom({ scale, x: x + changeX, y: y + changeY }),
        ),
      )
      .onEnd(({ translationX }) => {
        onZoom(inRoom);
        // A pinch that ends at full view has moved the fingers, but not the content.
        if (zoom.scale === 1 && zoom.x !== 0 && Math.abs(translationX) > SWIPE_MIN_DP)
          onSwipe(-Math.sign(translationX));
      });
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(SWIPE_MIN_DP / 2)
      .onStart(({ x, y }) => onZoom((now) => inRoom(toggledZoom(now, ...fromMiddle(x, y)))));
    return Gesture.Simultaneous(pinch, drag, doubleTap);
  }

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <Fitted width={width} height={height}>
      {(box, room) => (
        <GestureDetector gesture={gestures(box, room)}>
          <View collapsable={false} style={[StyleSheet.absoluteFill, styles.centre]}>
            <View style={[box, { transform }]}>{children}</View>
          </View>
        </GestureDetector>
      )}
    </Fitted>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
