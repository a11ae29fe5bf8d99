import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme/createThemedStyles';
import {MAX_CONTENT_WIDTH} from '../theme/tokens';

/** A centred column inside the top and side insets. Content applies useBottomInset itself. */
export function Screen({children}: {children?: ReactNode}): ReactElement {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, alignItems: 'center', backgroundColor: colors.background},
  column: {flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH},
}));
