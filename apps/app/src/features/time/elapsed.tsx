import { Text } from '@trades/ui';
import type { ComponentProps } from 'react';
import { useNow } from './use-now';

const secondOf = (instant: string) => Math.floor(Date.parse(instant) / 1000);
const twoDigits = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');

/** A stopwatch: `2:05:09`. */
export function Elapsed({ since, ...text }: { since: string } & ComponentProps<typeof Text>) {
  const seconds = useNow((now) => Math.max(0, secondOf(now) - secondOf(since)));
  return (
    <Text role="timer" figures maxFontSizeMultiplier={1.5} {...text}>
      {`${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`}
    </Text>
  );
}
