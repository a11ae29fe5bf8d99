import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';

/** Aligns two texts to opposite edges, and stacks them when they do not fit on one line. */
export function SplitRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View accessible style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
