import {type ReactElement, type ReactNode, useEffect} from 'react';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../theme/createThemedStyles';
import {SPACING} from '../theme/tokens';

interface Props {
  alignment: 'center' | 'flex-end';
  onDismiss: () => void;
  /** Set when the content focuses an input; otherwise the previous screen's keyboard closes. */
  keepsKeyboard?: boolean;
  children: ReactNode;
}

/** The dimmed backdrop of a Sheet or Dialog, which keeps its content above the keyboard. */
export function ModalLayer({alignment, onDismiss, keepsKeyboard, children}: Props): ReactElement {
  const styles = useStyles();
  const {top, bottom, left, right} = useSafeAreaInsets();

  useEffect(() => {
    if (!keepsKeyboard) {
      Keyboard.dismiss();
    }
  }, [keepsKeyboard]);

  const insets = {paddingTop: top + SPACING.sm, paddingLeft: left, paddingRight: right};
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom + SPACING.md}
      style={styles.backdrop}>
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={[styles.content, insets, {justifyContent: alignment}]}>
        <Pressable
          accessible={false}
          focusable={false}
          aria-hidden
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop},
  content: {flex: 1, alignItems: 'center'},
}));
