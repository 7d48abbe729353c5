import { Button, Inline, Stack, Text, useTheme } from '@trades/ui';

interface PeriodPickerProps {
  title: string;
  subtitle?: string;
  /** Beside the subtitle in the office, and below it on a phone. */
  remark?: string;
  labels: Record<'previous' | 'next' | 'present', string>;
  onStep(direction: 1 | -1): void;
  /** Given while another period than the present one is shown. */
  onPresent: (() => void) | false;
}

/** Steps through weeks, months or years. */
export function PeriodPicker({ title, subtitle, remark, labels, onStep, onPresent }: PeriodPickerProps) {
  const { isOffice } = useTheme();
  const words = (
    <Stack gap={0} grow={!isOffice}>
      <Text variant="heading" figures>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="secondary">
          {remark ? [subtitle, remark].join(isOffice ? ' · ' : '\n') : subtitle}
        </Text>
      ) : null}
    </Stack>
  );
  const step = { iconOnly: true, variant: 'secondary' } as const;
  const back = onPresent && <Button label={labels.present} variant="quiet" onPress={onPresent} />;
  return (
    <Stack gap={0}>
      <Inline>
        {!isOffice && words}
        <Button label={labels.previous} icon="chevronLeft" {...step} onPress={() => onStep(-1)} />
        <Button label={labels.next} icon="chevronRight" {...step} onPress={() => onStep(1)} />
        {isOffice && words}
        {isOffice && back}
      </Inline>
      {!isOffice && back}
    </Stack>
  );
}
