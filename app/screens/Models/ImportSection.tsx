import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ActionRow} from '../../components/ActionRow';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {SettingRow} from '../../components/SettingRow';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {importStatusChanged} from '../../redux/slices/modelsSlice';
import {importModel} from '../../redux/thunks/importModel';
import {useTheme} from '../../theme/ThemeContext';

export function ImportSection(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.models.importStatus);
  useAnnouncement(status.type === 'copying' ? t('models.import.copying') : undefined);
  return (
    <>
      <Card>
        {status.type === 'copying' ? (
          <SettingRow
            icon="file-import-outline"
            title={t('models.import.copying')}
            description={status.fileName}
            accessory={<ActivityIndicator aria-hidden color={colors.accent} />}
          />
        ) : (
          <ActionRow
            icon="file-import-outline"
            title={t('models.import.title')}
            description={t('models.import.description')}
            hasChevron
            isDisabled={status.type === 'picking'}
            onPress={() => dispatch(importModel())}
          />
        )}
      </Card>
      {status.type === 'failed' && (
        <Banner
          icon="file-alert-outline"
          tone="error"
          title={t('models.import.failed')}
          description={t(`models.failureReasons.${status.reason}`)}
          onDismiss={() => dispatch(importStatusChanged({type: 'idle'}))}
        />
      )}
    </>
  );
}
