import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionRow} from '../../components/ActionRow';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsListEmpty} from '../../redux/selectors/conversationListSelectors';
import {backupResultDismissed} from '../../redux/slices/backupSlice';
import {backUpConversations, restoreConversations} from '../../redux/thunks/backupThunks';
import {SPACING} from '../../theme/tokens';
import {BackupStatus} from './BackupStatus';

export function BackupScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector(state => state.backup.progress !== null);
  const hasNoChats = useAppSelector(selectIsListEmpty);

  useEffect(() => () => void dispatch(backupResultDismissed()), [dispatch]);

  return (
    <ScrollScreen title={t('backup.title')}>
      <BackupStatus />
      <Card>
        <ActionRow
          icon="tray-arrow-up"
          title={t('backup.save.title')}
          description={t(hasNoChats ? 'backup.save.noChats' : 'backup.save.description')}
          hasChevron
          isDisabled={isRunning || hasNoChats}
          onPress={() => dispatch(backUpConversations())}
        />
        <ActionRow
          icon="tray-arrow-down"
          title={t('backup.restore.title')}
          description={t('backup.restore.description')}
          hasChevron
          isDisabled={isRunning}
          onPress={() => dispatch(restoreConversations({copyLabel: t('backup.copyLabel')}))}
        />
      </Card>
      <AppText variant="footnote" color="secondaryText" style={styles.note}>
        {t('backup.note')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({note: {marginHorizontal: SPACING.xs}});
