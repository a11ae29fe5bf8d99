import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../theme/ThemeContext';
import {MAX_COMPACT_FONT_SCALE, SPACING} from '../../theme/tokens';

const BUTTON_WIDTH = 76;

export interface RowAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  actions: RowAction[];
  /** While false the buttons are unmounted, so that a screen reader cannot reach them. */
  isVisible: boolean;
  onActionPress: () => void;
}

/** The buttons behind a row. Their width is always reserved, because a swipe measures it first. */
export function SwipeActions({actions, isVisible, onActionPress}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.container, {width: actions.length * BUTTON_WIDTH}]}>
      {isVisible &&
        actions.map(({label, icon, isDestructive, onPress}) => (
          <Touchable
            key={label}
            role="button"
            aria-label={label}
            onPress={() => {
              onActionPress();
              onPress();
            }}
            style={[
              styles.button,
              {backgroundColor: isDestructive ? colors.destructive : colors.primary},
            ]}>
            <Icon name={icon} color="onPrimary" />
            <AppText
              variant="caption"
              color="onPrimary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {label}
            </AppText>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row'},
  button: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs / 2},
});
