import { Icon, makeStyles, space, Text, Touchable } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { clockState } from './clock-state';
import { Elapsed } from './elapsed';
import { texts } from './texts';
import { useClock } from './use-clock';
import { useProjectTitles, useShiftWords } from './words';

/** Shows on every screen that the clock runs, or that an end is missing, and leads to it. */
export function RunningClock() {
  const t = useTexts(texts);
  const styles = useStyles();
  const words = useShiftWords();
  const { running, unended } = useClock();
  const titleOf = useProjectTitles(running ? [running] : []);
  const entry = running ?? unended[0];
  if (!entry) return null;
  const state = running && clockState(running);
  const tone = state?.tone ?? 'waiting';
  return (
    <Touchable href="/time" style={[styles.bar, styles[tone]]} activeStyle={styles[tone]}>
      <Icon name={state?.icon ?? 'warning'} color={tone} />
      <Text color={tone} numberOfLines={1} style={styles.label}>
        {running?.projectId && !running.breakStartedAt ? titleOf(running) : t(state?.name ?? 'needs_review')}
      </Text>
      {state ? <Elapsed since={state.since} color={tone} strong /> : <Text color={tone}>{words.day(entry)}</Text>}
    </Touchable>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    minHeight: size.control,
    paddingHorizontal: isOffice ? space(2) : size.gutter,
    ...(isOffice && { margin: space(2), borderRadius: size.radius }),
  },
  done: { backgroundColor: color.doneTint },
  waiting: { backgroundColor: color.waitingTint },
  label: { flex: 1, fontWeight: '500' },
}));
