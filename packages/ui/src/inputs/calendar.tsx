import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import DatePicker from 'react-native-ui-datepicker';
import { Button } from '../actions/button';
import { Inline } from '../content/layout';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';

const MONDAY = 1;

interface CalendarProps {
  /** `YYYY-MM-DD`. */
  value?: string;
  onPick(date: string): void;
}

export function Calendar({ value, onPick }: CalendarProps) {
  const styles = useStyles();
  const { size } = useTheme();
  const { word, language } = useHost();
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));
  const turn = (months: number) => setMonth(month.add(months, 'month'));
  return (
    <View style={styles.calendar}>
      {/* The picker's own head names its buttons in English only. */}
      <Inline justify="between">
        <Button label={word('previousMonth')} icon="chevronLeft" iconOnly onPress={() => turn(-1)} />
        <Text strong aria-live="polite">
          {month.locale(language).format('MMMM YYYY')}
        </Text>
        <Button label={word('nextMonth')} icon="chevronRight" iconOnly onPress={() => turn(1)} />
      </Inline>
      <DatePicker
        mode="single"
        hideHeader
        locale={language}
        firstDayOfWeek={MONDAY}
        date={value}
        month={month.month()}
        year={month.year()}
        containerHeight={6 * size.row}
        styles={styles}
        onChange={({ date }) => onPick(dayjs(date).format('YYYY-MM-DD'))}
      />
    </View>
  );
}

const useStyles = makeStyles(({ color, size, type }) => ({
  calendar: { padding: space(2) },
  weekday_label: { ...type.small, color: color.secondary },
  day: { borderRadius: size.radius },
  day_label: { ...type.body, color: color.text, fontVariant: ['tabular-nums'] },
  today: { borderWidth: 1, borderColor: color.edge },
  selected: { borderWidth: 0, backgroundColor: color.action },
  selected_label: { color: color.surface, fontWeight: '600' },
}));
