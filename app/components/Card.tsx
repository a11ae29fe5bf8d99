import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADII} from '../theme/tokens';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A rounded surface with a divider between its children. */
export function Card({children, style}: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  divider: {height: 1, backgroundColor: colors.border},
}));
