import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useBottomInset} from '../hooks/useBottomInset';
import {SPACING} from '../theme/tokens';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

interface Props {
  title: string;
  children: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

/** A screen with a header and a scrolling column of cards. */
export function ScrollScreen({title, children, footer}: Props): ReactElement {
  const bottomPadding = {paddingBottom: useBottomInset()};
  return (
    <Screen>
      <ScreenHeader title={title} />
      <KeyboardAwareScrollView bottomOffset={SPACING.xxl * 2} keyboardShouldPersistTaps="handled">
        <View style={[styles.content, !footer && bottomPadding]}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && <View style={[styles.content, bottomPadding]}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
});
