import { lazy, Suspense, useRef, useState } from 'react';
import { ScrollView, type View } from 'react-native';
import { Button } from '../actions/button';
import { useHost } from '../host/host';
import { Popover } from '../overlays/popover';
import { space } from '../theme/tokens';

// The picker brings lodash and forty languages, which the first screen should not wait for.
const Calendar = lazy(async () => ({ default: (await import('./calendar')).Calendar }));

interface CalendarButtonProps {
  title: string;
  /** `YYYY-MM-DD`. */
  value?: string;
  onPick(date: string): void;
}

export function CalendarButton({ title, value, onPick }: CalendarButtonProps) {
  const { word } = useHost();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);

  function pick(date: string) {
    setOpen(false);
    onPick(date);
  }

  return (
    <>
      <Button
        ref={anchor}
        label={word('calendar')}
        icon="calendar"
        iconOnly
        aria-haspopup="dialog"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Popover title={title} anchor={anchor} width={space(70)} onClose={() => setOpen(false)}>
          <ScrollView>
            <Suspense>
              <Calendar value={value} onPick={pick} />
            </Suspense>
          </ScrollView>
        </Popover>
      )}
    </>
  );
}
