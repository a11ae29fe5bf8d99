import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectReplyGeneration} from '../../../redux/selectors/chatViewSelectors';
import {editChanged} from '../../../redux/slices/composerSlice';
import {stopGeneration} from '../../../redux/thunks/runGeneration';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {SPACING} from '../../../theme/tokens';

export function EditHeader({conversationId}: {conversationId: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const generation = useAppSelector(selectReplyGeneration);

  function cancelEdit(): void {
    const isEditPending = generation?.request.kind === 'edit' && generation.phase === 'preparing';
    if (isEditPending) {
      dispatch(stopGeneration(conversationId));
    }
    dispatch(editChanged({conversationId, edit: null}));
  }

  return (
    <View style={styles.header}>
      <Icon name="pencil-outline" size={18} color="primaryText" />
      <AppText variant="smallStrong" color="primaryText" style={styles.title}>
        {t('chat.composer.editing')}
      </AppText>
      <IconButton
        icon="close"
        iconSize={18}
        label={t('chat.composer.cancelEdit')}
        onPress={cancelEdit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: {flex: 1},
}));
