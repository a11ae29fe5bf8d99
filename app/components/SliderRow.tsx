import Slider from '@react-native-community/slider';
import {type ReactElement, type ReactNode, useState} from 'react';
import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {MIN_TOUCH_SIZE, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {SettingRow} from './SettingRow';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The format and render functions receive the value under the user's finger. */
interface Props {
  icon: IconName;
  title: string;
  value: number;
  range: {min: number; max: number; step: number};
  /** Called when the user releases the slider. */
  onChange: (value: number) => void;
  formatValue: (value: number) => string;
  renderFooter: (value: number) => ReactNode;
  renderBadge?: (value: number) => ReactNode;
  isDisabled?: boolean;
}

export function SliderRow({
  icon,
  title,
  value,
  range,
  onChange,
  formatValue,
  renderFooter,
  renderBadge,
  isDisabled = false,
}: Props): ReactElement {
  const {colors, scheme} = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const shownValue = draggedValue ?? value;

  function commitValue(newValue: number): void {
    onChange(Math.min(range.max, Math.max(range.min, newValue)));
    setDraggedValue(null);
  }

  function adjustValue({nativeEvent}: AccessibilityActionEvent): void {
    commitValue(value + (nativeEvent.actionName === 'increment' ? range.step : -range.step));
  }

  return (
    <View>
      <SettingRow
        icon={icon}
        title={title}
        badge={
          <>
            {renderBadge?.(shownValue)}
            <AppText variant="label" color="primaryText" style={styles.value}>
              {formatValue(shownValue)}
            </AppText>
          </>
        }
      />
      <View style={styles.body}>
        {/* The native slider announces a percentage; this wrapper announces the formatted value. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={title}
          aria-disabled={isDisabled}
          aria-valuetext={formatValue(shownValue)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={isDisabled ? undefined : adjustValue}>
          <View aria-hidden>
            <Slider
              value={value}
              minimumValue={range.min}
              maximumValue={range.max}
              step={range.step}
              disabled={isDisabled}
              tapToSeek
              onValueChange={newValue => setDraggedValue(newValue === value ? null : newValue)}
              onSlidingComplete={commitValue}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.inactiveTrack}
              thumbTintColor={scheme === 'dark' ? colors.onPrimary : colors.primary}
              style={styles.slider}
            />
          </View>
        </View>
        {renderFooter(shownValue)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {marginTop: -SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  value: {marginLeft: 'auto'},
  slider: {height: MIN_TOUCH_SIZE},
});
