import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {shallowEqual} from 'react-redux';
import {Banner} from '../../../components/Banner';
import type {IconName} from '../../../components/Icon';
import type {SearchFailure} from '../../../domain/webSearch';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {type ChatBanner, selectChatBanner} from '../../../redux/selectors/chatBannerSelectors';
import {
  selectChatModel,
  selectEffectiveContextSize,
} from '../../../redux/selectors/engineSelectors';
import {noticeChanged} from '../../../redux/slices/composerSlice';
import {engineNoticeDismissed} from '../../../redux/slices/engineSlice';
import {clearEngineLimits} from '../../../redux/thunks/engineThunks';
import {SPACING} from '../../../theme/tokens';

const SEARCH_ICONS: Record<SearchFailure, IconName> = {
  keyRejected: 'key-alert-outline',
  timeout: 'timer-alert-outline',
  offline: 'wifi-off',
  rateLimited: 'speedometer',
  noResults: 'magnify-close',
  failed: 'web-off',
};

/** These last for many turns, so they give their room to the messages while the keyboard is open. */
const LASTING_KINDS: ChatBanner['kind'][] = ['summaryOmitted', 'beyondContext', 'almostFull'];

export function NoticeBanner({conversationId}: {conversationId: string}): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const currentBanner = useAppSelector(
    state => selectChatBanner(state, conversationId),
    shallowEqual,
  );
  const contextSize = useAppSelector(selectEffectiveContextSize);
  const modelName = useAppSelector(state => selectChatModel(state)?.name);

  const settingsAction = {label: t('common.settings'), onPress: () => navigate('Settings')};

  function openSummary(): void {
    navigate('Summary', {conversationId});
  }

  function dismissChatNotice(): void {
    dispatch(noticeChanged({conversationId, notice: null}));
  }

  function dismissEngineNotice(): void {
    dispatch(engineNoticeDismissed());
  }

  function getTexts(banner: ChatBanner): {title: string; description?: string} {
    switch (banner.kind) {
      case 'searchFailed':
        return {
          title: t(`chat.searchFailed.${banner.failure}`),
          description: t('chat.searchFailed.description'),
        };
      case 'beyondContext':
        return {title: t('chat.banners.beyondContext')};
      case 'almostFull':
        return {title: t('summary.title'), description: t('chat.banners.almostFull')};
      default: {
        const values = {...banner, contextSize, modelName};
        return {
          title: t(`chat.banners.${banner.kind}.title`, values),
          description: t(`chat.banners.${banner.kind}.description`, values),
        };
      }
    }
  }

  function getControls(banner: ChatBanner): Omit<ComponentProps<typeof Banner>, 'title'> {
    switch (banner.kind) {
      case 'messageTooLarge':
      case 'rewriteTooLarge':
      case 'promptTooLarge':
        return {icon: 'text-long', action: settingsAction, onDismiss: dismissChatNotice};
      case 'regenerateFailed':
        return {icon: 'alert-circle-outline', tone: 'error', onDismiss: dismissChatNotice};
      case 'searchFailed':
        return banner.failure === 'keyRejected'
          ? {icon: SEARCH_ICONS.keyRejected, action: settingsAction}
          : {icon: SEARCH_ICONS[banner.failure], onDismiss: dismissChatNotice};
      case 'modelSubstituted':
        return {icon: 'swap-horizontal', tone: 'primary', onDismiss: dismissChatNotice};
      case 'lowMemory':
        return {icon: 'memory', onDismiss: dismissEngineNotice};
      case 'safeMode':
        return {
          icon: 'shield-alert-outline',
          action: {
            label: t('chat.banners.safeMode.action'),
            onPress: () => dispatch(clearEngineLimits()),
          },
          onDismiss: dismissEngineNotice,
        };
      case 'copying':
        return {icon: 'timer-sand', tone: 'primary'};
      case 'summaryOmitted':
        return {icon: 'text-box-remove-outline', action: settingsAction};
      case 'beyondContext':
        return {icon: 'history', action: {label: t('summary.summarise'), onPress: openSummary}};
      case 'almostFull':
        return {icon: 'text-box-minus-outline', onPress: openSummary};
    }
  }

  if (!currentBanner || (isKeyboardVisible && LASTING_KINDS.includes(currentBanner.kind))) {
    return null;
  }
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.container}>
      <Banner {...getTexts(currentBanner)} {...getControls(currentBanner)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With a large system font, the banner scrolls instead of pushing the composer off the screen.
  container: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.lg,
  },
});
