import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {ContextMeter} from '../../../components/ContextMeter';
import {IconButton} from '../../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectMeterUsage} from '../../../redux/selectors/chatViewSelectors';
import {selectIsSearchAvailable} from '../../../redux/selectors/onlineSelectors';
import {searchToggled} from '../../../redux/slices/chatSlice';
import {updateDraft} from '../../../redux/thunks/composerThunks';
import {SPACING} from '../../../theme/tokens';
import {SendButton} from './SendButton';

const METER_WIDTH = 44;

interface Props {
  conversationId: string;
  isEditing: boolean;
  isRewriting: boolean;
  hasSendableText: boolean;
  onSend: () => void;
}

export const ComposerToolbar = memo(function ComposerToolbar({
  conversationId,
  isEditing,
  isRewriting,
  hasSendableText,
  onSend,
}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const usage = useAppSelector(selectMeterUsage, shallowEqual);
  const isSearchAvailable = useAppSelector(selectIsSearchAvailable);
  const isSearchOn = useAppSelector(state => state.chat.isSearchOn);

  function toggleRewriting(): void {
    dispatch(updateDraft(conversationId, () => ({rewriteAction: isRewriting ? null : 'correct'})));
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.meter}>
        <ContextMeter label={t('chat.meter.label')} usage={usage} barStyle={styles.meterBar} />
      </View>
      {isSearchAvailable && !isRewriting && (
        <IconButton
          icon="web"
          label={t('chat.composer.search')}
          variant={isSearchOn ? 'tinted' : 'plain'}
          isChecked={isSearchOn}
          onPress={() => dispatch(searchToggled())}
        />
      )}
      {!isEditing && (
        <IconButton
          icon="auto-fix"
          label={t('chat.composer.rewrite')}
          variant={isRewriting ? 'tinted' : 'plain'}
          isChecked={isRewriting}
          onPress={toggleRewriting}
        />
      )}
      <SendButton
        conversationId={conversationId}
        hasSendableText={hasSendableText}
        onSend={onSend}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  meter: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  meterBar: {width: METER_WIDTH},
});
