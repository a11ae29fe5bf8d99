import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import type {Model} from '../../domain/model';
import {getRemainingBytes, resumesAutomatically} from '../../domain/models/download';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectMissingBytes} from '../../redux/selectors/modelSelectors';
import {changeSettings} from '../../redux/thunks/settingsThunks';

/** Explains what prevents the model's download from starting or resuming. */
export function DownloadBanner({model}: {model: Model}): ReactElement | null {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => state.settings.discoveryEnabled);
  const isConnected = useAppSelector(state => state.session.isConnected);
  const missingBytes = useAppSelector(state => selectMissingBytes(state, getRemainingBytes(model)));

  if (model.state === 'installed' || model.state === 'downloading') {
    return null;
  }
  if (!isEnabled) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={t('models.discover.off.title')}
        description={t('models.download.needsDiscovery')}
        action={{
          label: t('models.download.turnOn'),
          onPress: () => dispatch(changeSettings({discoveryEnabled: true})),
        }}
      />
    );
  }
  if (!isConnected) {
    return (
      <Banner
        icon="wifi-off"
        title={t('models.discover.offline.title')}
        description={
          resumesAutomatically(model)
            ? t('models.download.awaitsConnection')
            : t('models.download.needsConnection')
        }
      />
    );
  }
  if (missingBytes > 0) {
    return (
      <Banner
        icon="database-alert-outline"
        tone="error"
        title={t('models.download.noSpace.title')}
        description={t('models.download.noSpace.description', {size: formatBytes(missingBytes)})}
      />
    );
  }
  if (model.pauseReason === 'serverUnreachable' || model.pauseReason === 'invalidResponse') {
    return (
      <Banner
        icon="cloud-alert-outline"
        title={t(`models.download.${model.pauseReason}.title`)}
        description={t(`models.download.${model.pauseReason}.description`)}
      />
    );
  }
  return null;
}
