import { useRef, useState } from 'react';
import { ScrollView, type View } from 'react-native';
import { Button } from '../actions/button';
import { useHost } from '../host/host';
import { Popover } from '../overlays/popover';
import { space } from '../theme/tokens';
import { Calendar } from './calendar';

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
            <Calendar value={value} onPick={pick} />
          </ScrollView>
        </Popover>
      )}
    </>
  );
}
