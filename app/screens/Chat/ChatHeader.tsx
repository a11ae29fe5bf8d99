import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {selectIsOtherChatGenerating} from '../../redux/selectors/chatViewSelectors';
import {selectChatModel, selectLoadFailure} from '../../redux/selectors/engineSelectors';
import {selectIsSearchAvailable} from '../../redux/selectors/onlineSelectors';
import {MAX_COMPACT_FONT_SCALE, SPACING} from '../../theme/tokens';

function useModelState(): {icon: IconName; label: string} {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  // The engine may be loading the other chat's model.
  const status = useAppSelector(state =>
    selectIsOtherChatGenerating(state) ? null : state.engine.status,
  );
  const hasFailed = useAppSelector(state => selectLoadFailure(state) !== null);
  const usesSearch = useAppSelector(
    state => state.chat.isSearchOn && selectIsSearchAvailable(state),
  );

  if (hasFailed) {
    return {icon: 'alert-circle-outline', label: t('chat.modelState.failed')};
  }
  if (status?.kind === 'copying') {
    return {icon: 'timer-sand', label: t('chat.modelState.copying')};
  }
  if (status?.kind === 'loading') {
    const percent = formatPercent(status.fraction);
    return {icon: 'timer-sand', label: t('chat.modelState.loading', {percent})};
  }
  return usesSearch
    ? {icon: 'web', label: t('chat.modelState.searchOn')}
    : {icon: 'shield-check-outline', label: t('chat.modelState.local')};
}

function ModelLine(): ReactElement {
  const {t} = useTranslation();
  const modelName = useAppSelector(state => selectChatModel(state)?.name);
  const {icon, label} = useModelState();
  return (
    <View style={styles.modelLine}>
      <Icon name={icon} size={14} />
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.modelText}>
        {modelName === undefined ? t('chat.modelState.missing') : `${modelName} · ${label}`}
      </AppText>
    </View>
  );
}

export function ChatHeader({conversationId}: {conversationId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = useAppSelector(state => state.chat.conversation?.title);
  return (
    <ScreenHeader
      title={title ?? t('common.newChat')}
      subtitle={<ModelLine />}
      accessory={
        <IconButton
          icon="dots-horizontal"
          variant="card"
          label={t('chat.menu.label')}
          onPress={() => navigation.navigate('ChatMenu', {conversationId})}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  modelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  modelText: {flexShrink: 1},
});
