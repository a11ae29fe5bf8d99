import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {REWRITE_ACTIONS, type RewriteAction} from '../../../domain/conversation';
import {useAppDispatch} from '../../../redux/hooks';
import {updateDraft} from '../../../redux/thunks/composerThunks';
import {SPACING} from '../../../theme/tokens';

interface Props {
  conversationId: string;
  selectedAction: RewriteAction;
}

export const RewriteChips = memo(function RewriteChips({conversationId, selectedAction}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View role="radiogroup" aria-label={t('chat.rewrite.choice')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.chips}>
        {REWRITE_ACTIONS.map(rewriteAction => (
          <Chip
            key={rewriteAction}
            label={t(`chat.rewrite.${rewriteAction}.chip`)}
            isSelected={rewriteAction === selectedAction}
            onPress={() => dispatch(updateDraft(conversationId, () => ({rewriteAction})))}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg}});
