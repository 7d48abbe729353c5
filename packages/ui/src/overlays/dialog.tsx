import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../actions/button';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { Scroller } from '../page/scroller';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Overlay } from './overlay';

export interface DialogProps {
  title: string;
  onClose(): void;
  /** Buttons, the main one last. They stay in view while the content scrolls. */
  actions?: ReactNode;
  wide?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, actions, wide, children }: DialogProps) {
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onClose} officeStyle={[styles.dialog, wide && styles.wide]}>
      <Scroller style={styles.content}>{children}</Scroller>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </Overlay>
  );
}

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  danger?: boolean;
  /** The dialog closes once this has ended. */
  onConfirm(): unknown;
  onClose(): void;
}

/** Only for what cannot be undone. */
export function ConfirmDialog({ title, text, confirmLabel, danger, onConfirm, onClose }: ConfirmDialogProps) {
  const { word } = useHost();

  async function confirm() {
    await onConfirm();
    onClose();
  }

  const actions = (
    <>
      <Button label={word('cancel')} onPress={onClose} />
      <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={confirm} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Text color="secondary">{text}</Text>
    </Dialog>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  dialog: { width: 520, maxHeight: '90%' },
  wide: { width: 760 },
  content: { gap: space(4), paddingTop: space(2), paddingBottom: size.gutter, paddingHorizontal: size.gutter },
  actions: {
    flexDirection: isOffice ? 'row' : 'column',
    justifyContent: 'flex-end',
    gap: space(2),
    paddingVertical: space(3),
    paddingHorizontal: size.gutter,
    borderTopWidth: 1,
    borderColor: color.line,
  },
}));
