import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Takes the room that is left, and centres in it the largest box of the given proportions. */
export function Fitted({ width, height, children }: Size & { children(box: Size, room: Size): ReactNode }) {
  const [room, setRoom] = useState<Size>();
  const scale = room ? Math.min(room.width / width, room.height / height) : 0;
  return (
    <View testID="fitted" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.room}>
      {room && scale > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          {children({ width: width * scale, height: height * scale }, room)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
