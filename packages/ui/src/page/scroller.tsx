import { createContext, type ReactNode, use, useRef, useState } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { space } from '../theme/tokens';

export const ScrollerContext = createContext<{ reveal(part: View): void } | undefined>(undefined);

/** The scrolling body that this part stands in, if any. */
export const useScroller = () => use(ScrollerContext);

export function Scroller({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [scroller] = useState(() => ({
    reveal(part: View) {
      if (!content.current) return;
      part.measureLayout(content.current, (_, y) => scroll.current?.scrollTo({ y: Math.max(0, y - space(6)) }));
    },
  }));
  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} style={style}>
        <ScrollerContext value={scroller}>{children}</ScrollerContext>
      </View>
    </ScrollView>
  );
}
