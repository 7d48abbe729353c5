import { dateIn } from '@trades/domain/calendar/zone';
import { useEffect, useState } from 'react';
import { useCompany, useDevice } from './device-context';

// Not one timer until midnight: timers stand still while a phone sleeps.
const CHECK_EVERY_MS = 5000;

/** The date in the company's time zone, which moves on at midnight. */
export function useToday(): string {
  const { now } = useDevice();
  const { timeZone } = useCompany();
  const [today, setToday] = useState(() => dateIn(now(), timeZone));
  useEffect(() => {
    const timer = setInterval(() => setToday(dateIn(now(), timeZone)), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [now, timeZone]);
  return today;
}
