import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../actions/button';
import type { IconName } from '../content/icons';
import { useHost } from '../host/host';
import { moveFocusByArrows } from '../host/keyboard';
import { space } from '../theme/tokens';
import { afterClosing } from './overlay';
import { Popover } from './popover';
import { PopoverRow } from './popover-row';

export interface MenuItem {
  label: string;
  icon?: IconName;
  danger?: boolean;
  onPress(): unknown;
}

interface MenuProps {
  /** `false` is left out, so that an item can follow `condition &&`. */
  items: (MenuItem | false)[];
  label?: string;
  /** Shows a button with this icon and the label, in place of three dots. */
  icon?: IconName;
}

export function Menu({ items, label, icon }: MenuProps) {
  const { word } = useHost();
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const title = label ?? word('moreActions');
  const shown = items.filter((item) => item !== false);
  if (shown.length === 0) return null;

  function choose(item: MenuItem) {
    setOpen(false);
    afterClosing(item.onPress);
  }

  return (
    <>
      <Button
        ref={anchor}
        label={title}
        icon={icon ?? 'more'}
        iconOnly={!icon}
        aria-haspopup="menu"
        aria-expanded={open}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Popover title={title} anchor={anchor} width={space(60)} onClose={() => setOpen(false)}>
          <ScrollView>
            <View role="menu" aria-label={title} onKeyDown={moveFocusByArrows} style={{ paddingVertical: space(1) }}>
              {shown.map((item) => (
                <PopoverRow
                  key={item.label}
                  role="menuitem"
                  label={item.label}
                  icon={item.icon}
                  color={item.danger ? 'problem' : undefined}
                  onPress={() => choose(item)}
                />
              ))}
            </View>
          </ScrollView>
        </Popover>
      )}
    </>
  );
}
