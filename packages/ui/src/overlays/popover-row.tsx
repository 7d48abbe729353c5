import { Touchable, type TouchableProps } from '../actions/touchable';
import { Icon } from '../content/icon';
import type { IconName } from '../content/icons';
import { Stack } from '../content/layout';
import { Text } from '../content/text';
import { makeStyles } from '../theme/theme';
import { type Ink, space } from '../theme/tokens';

interface PopoverRowProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: IconName;
  color?: Ink;
  /** What Enter would choose. */
  highlighted?: boolean;
}

/** An item of a menu, or an option of a select. */
export function PopoverRow({ label, detail, icon, color, highlighted, ...rest }: PopoverRowProps) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, highlighted && styles.highlighted]} {...rest}>
      {icon && <Icon name={icon} color={color} />}
      <Stack gap={0} grow>
        <Text color={color} numberOfLines={2}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {rest['aria-selected'] && <Icon name="check" color="action" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(isOffice ? 2 : 3),
    minHeight: size.control,
    paddingVertical: space(1.5),
    paddingHorizontal: space(isOffice ? 3 : 4),
  },
  highlighted: { backgroundColor: color.actionTint },
}));
