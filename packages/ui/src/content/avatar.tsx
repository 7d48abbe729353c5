import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Text } from './text';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

/** Hidden from screen readers, so the name belongs beside it. */
export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      <Text color="secondary" strong allowFontScaling={false} style={styles.initials}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ color, isOffice }) => {
  const width = space(isOffice ? 6 : 10);
  return {
    disc: {
      width,
      height: width,
      borderRadius: width / 2,
      borderWidth: 1,
      borderColor: color.line,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: color.hover,
    },
    initials: { fontSize: width * 0.4 },
  };
});
