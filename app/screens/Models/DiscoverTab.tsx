import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {importModel} from '../../redux/thunks/importModel';
import {changeSettings} from '../../redux/thunks/settingsThunks';
import {DiscoveryResults} from './DiscoveryResults';

export function DiscoverTab({onShowInstalled}: {onShowInstalled: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isConfigured = useAppSelector(state => state.online.isConfigured.discovery);
  const isEnabled = useAppSelector(state => state.settings.discoveryEnabled);
  const isConnected = useAppSelector(state => state.session.isConnected);

  function startImport(): void {
    onShowInstalled();
    dispatch(importModel());
  }

  if (!isConfigured) {
    return (
      <StateView
        icon="cloud-cancel-outline"
        title={t('models.discover.notConfigured.title')}
        description={t('models.discover.notConfigured.description')}>
        <Button label={t('models.import.title')} onPress={startImport} />
      </StateView>
    );
  }
  if (!isEnabled) {
    return (
      <StateView
        icon="cloud-off-outline"
        title={t('models.discover.off.title')}
        description={t('models.discover.off.description')}>
        <Button
          label={t('models.discover.turnOn')}
          onPress={() => dispatch(changeSettings({discoveryEnabled: true}))}
        />
      </StateView>
    );
  }
  if (!isConnected) {
    return (
      <StateView
        icon="wifi-off"
        tone="warning"
        title={t('models.discover.offline.title')}
        description={t('models.discover.offline.description')}>
        <Button
          label={t('models.discover.showInstalled')}
          variant="card"
          onPress={onShowInstalled}
        />
      </StateView>
    );
  }
  return <DiscoveryResults />;
}
