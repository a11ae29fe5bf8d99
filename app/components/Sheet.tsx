import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useBottomInset} from '../hooks/useBottomInset';
import {useDismiss} from '../hooks/useDismiss';
import {createThemedStyles} from '../theme/createThemedStyles';
import {
  ANIMATION_DURATION_MS,
  MAX_COMPACT_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
} from '../theme/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {ModalLayer} from './ModalLayer';

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = {duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic)};

interface Props {
  title: string;
  description?: string;
  children: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False when the children bring their own list. */
  isScrollable?: boolean;
}

/** The content of a transparentModal route. Dragging its header down closes the route. */
export function Sheet({
  title,
  description,
  children,
  footer,
  isScrollable = true,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dismiss = useDismiss();
  const paddingBottom = useBottomInset();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  function dismissAfterDrag(): void {
    dismiss();
    // A route with unsaved text prevents its removal.
    if (navigation.isFocused()) {
      offset.set(withTiming(0, SLIDE_TIMING));
    }
  }

  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: ({translationY}) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({translationY, velocityY}) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissAfterDrag);
      } else {
        offset.set(withTiming(0, SLIDE_TIMING));
      }
    },
  });

  return (
    <ModalLayer alignment="flex-end" onDismiss={dismiss}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, {paddingBottom}, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleLine}>
              <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
            </View>
            {description !== undefined && (
              <AppText
                variant="small"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.description}>
                {description}
              </AppText>
            )}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable]}>{children}</View>
        )}
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  header: {padding: SPACING.sm, paddingLeft: SPACING.lg + SPACING.xs},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.inactiveTrack,
  },
  titleLine: {flexDirection: 'row', alignItems: 'center', marginTop: SPACING.xs},
  title: {flex: 1},
  description: {marginTop: -SPACING.xs, marginRight: SPACING.md},
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  shrinkable: {flexShrink: 1},
  footer: {paddingTop: SPACING.sm},
}));
