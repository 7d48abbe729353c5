import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../actions/button';
import { Inline, Stack } from '../content/layout';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Scroller } from './scroller';
import { useSurroundings } from './surround';

interface PageProps {
  /** Also names the browser's tab. */
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

interface ScreenProps extends PageProps {
  /** The path of the screen above this one. */
  back?: string;
  /** In the head. A phone has room for two icons. */
  actions?: ReactNode;
  /** In the head in the office, and full width at the bottom on a phone. */
  mainAction?: ReactNode;
  /** Search, filters or tabs. */
  toolbar?: ReactNode;
  /** `page` and the narrower `form` scroll. `fill` leaves scrolling and margins to its List or Table. */
  layout?: 'page' | 'form' | 'fill';
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  mainAction,
  toolbar,
  layout = 'page',
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { isOffice } = useTheme();
  const { word, goBack, open } = useHost();
  const { status, besideList } = useSurroundings();
  const titleInBar = isOffice || !back;

  const heading = (
    <View style={titleInBar ? styles.titleInBar : styles.titleBelowBar}>
      <Text variant="title" numberOfLines={isOffice ? 1 : 3} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="secondary" numberOfLines={isOffice ? 1 : 2}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  const top = (
    <>
      {!titleInBar && heading}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
    </>
  );
  // A phone with its keyboard open has no room to hold these still.
  const topScrolls = !isOffice && layout !== 'fill';

  return (
    <Page title={title}>
      <View style={styles.bar}>
        {back && !besideList ? (
          <Button label={word('back')} icon="chevronLeft" iconOnly onPress={() => goBack(back)} style={styles.back} />
        ) : null}
        {titleInBar && heading}
        <Inline wrap justify="end" style={styles.actions}>
          {!isOffice && status}
          {actions}
          {isOffice && mainAction}
          {back && besideList ? (
            <Button label={word('close')} icon="close" iconOnly onPress={() => open(back)} />
          ) : null}
        </Inline>
      </View>
      {!topScrolls && top}
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <Scroller>
          {topScrolls && top}
          <View style={[styles.content, styles[layout]]}>{children}</View>
        </Scroller>
      )}
      {!isOffice && mainAction ? <View style={styles.mainAction}>{mainAction}</View> : null}
    </Page>
  );
}

/** One narrow column, for the screens outside the signed-in frame. */
export function CenteredScreen({ title, subtitle, children }: PageProps) {
  return (
    <Page title={title}>
      <Scroller>
        <Stack role="main" gap={6} style={useStyles().centered}>
          <Stack gap={1}>
            <Text variant="title">{title}</Text>
            {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
          </Stack>
          {children}
        </Stack>
      </Scroller>
    </Page>
  );
}

function Page({ title, children }: PageProps) {
  const { WindowTitle } = useHost();
  const { clearOfTop, clearOfBottom } = useSurroundings();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[useStyles().screen, { paddingTop: clearOfTop ? 0 : top, paddingBottom: clearOfBottom ? 0 : bottom }]}>
      <WindowTitle title={title} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  screen: { flex: 1, backgroundColor: color.surface },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space(2),
    minHeight: size.bar,
    paddingTop: space(isOffice ? 1 : 3),
    paddingBottom: space(1),
    paddingHorizontal: size.gutter,
    borderBottomWidth: isOffice ? 1 : 0,
    borderColor: color.line,
  },
  back: { marginLeft: -space(isOffice ? 2 : 4) },
  titleInBar: { flexGrow: 1, flexShrink: 1, flexBasis: isOffice ? space(30) : 'auto' },
  titleBelowBar: { paddingHorizontal: size.gutter, paddingBottom: space(2) },
  actions: { flexShrink: 1, marginLeft: 'auto' },
  toolbar: {
    gap: space(2),
    paddingVertical: space(isOffice ? 3 : 2),
    paddingHorizontal: size.gutter,
    ...(isOffice && { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' }),
  },
  fill: { flex: 1 },
  content: { gap: space(isOffice ? 8 : 6), padding: size.gutter, paddingBottom: space(10) },
  page: { maxWidth: 1200 },
  form: { maxWidth: 720 },
  centered: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: size.gutter,
    paddingTop: space(isOffice ? 28 : 12),
  },
  mainAction: {
    gap: space(2),
    paddingVertical: space(3),
    paddingHorizontal: size.gutter,
    borderTopWidth: 1,
    borderColor: color.line,
  },
}));
