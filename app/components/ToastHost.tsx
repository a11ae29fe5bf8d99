import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {useAppSelector} from '../redux/hooks';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const VISIBILITY_MS = {success: 2000, error: 6000};

function ToastContent({icon, text}: {icon: IconName; text?: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Icon name={icon} size={20} color="background" />
      <AppText variant="smallStrong" color="background" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({text1, isVisible}) => isVisible && <ToastContent icon="check-circle" text={text1} />,
  error: ({text1, isVisible}) => isVisible && <ToastContent icon="alert-circle" text={text1} />,
};

/** Shows the store's toasts at the top of the screen, where they cannot cover the composer. */
export function ToastHost(): ReactElement {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const latestToast = useAppSelector(state => state.toast.latest);

  const showToast = useEffectEvent(({textKey, tone}: NonNullable<typeof latestToast>) => {
    Toast.show({type: tone, text1: t(textKey), visibilityTime: VISIBILITY_MS[tone]});
    AccessibilityInfo.announceForAccessibility(t(textKey));
  });

  useEffect(() => {
    if (latestToast) {
      showToast(latestToast);
    }
  }, [latestToast]);

  const toast = <Toast config={TOAST_CONFIG} topOffset={top + SPACING.sm} />;
  // iOS presents modal routes above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  ) : (
    toast
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.composer,
    backgroundColor: colors.text,
  },
  text: {flexShrink: 1},
}));
