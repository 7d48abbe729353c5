import { space, ThemeProvider, useTheme } from '@trades/ui';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

interface QrCodeProps {
  text: string;
  label: string;
}

/** Always dark on light, since not every camera reads the inverse. */
export const QrCode = (props: QrCodeProps) => (
  <ThemeProvider scheme="light">
    <Modules {...props} />
  </ThemeProvider>
);

function Modules({ text, label }: QrCodeProps) {
  const { color } = useTheme();
  const { data, size } = encode(text, { border: 4 });
  const path = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={space(60)} height={space(60)} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={color.surface} />
        <Path d={path} fill={color.text} />
      </Svg>
    </View>
  );
}
