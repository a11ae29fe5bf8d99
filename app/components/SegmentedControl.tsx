import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {flexDirection: 'row', borderRadius: RADII.field, backgroundColor: colors.border},
  target: {flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs},
  segment: {flexGrow: 1, justifyContent: 'center', borderRadius: RADII.tile},
  selectedSegment: {backgroundColor: colors.card, boxShadow: `0 1px 2px ${colors.shadow}`},
}));
