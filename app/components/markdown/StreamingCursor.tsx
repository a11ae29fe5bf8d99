import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SPACING} from '../../theme/tokens';

const DOT_SIZE = 10;

/** Ends a Text that is being generated. It is a view, because screen readers would speak a glyph. */
export function StreamingCursor(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="streaming-cursor" style={styles.frame}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A view inside a Text has no margins, so the frame's width provides the gap.
  frame: {width: DOT_SIZE + SPACING.xs, height: DOT_SIZE, alignItems: 'flex-end'},
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
