import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import type {IconName} from '../../../components/Icon';
import {SettingRow} from '../../../components/SettingRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {changeSettings} from '../../../redux/thunks/settingsThunks';

const SETTING_NAMES = {discovery: 'discoveryEnabled', search: 'searchEnabled'} as const;

interface Props {
  feature: keyof typeof SETTING_NAMES;
  icon: IconName;
}

/** A feature's switch, or an explanation when the build has no address for the feature. */
export function OnlineFeatureRow({feature, icon}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settingName = SETTING_NAMES[feature];
  const isEnabled = useAppSelector(state => state.settings[settingName]);
  const isConfigured = useAppSelector(state => state.online.isConfigured[feature]);
  const isConnected = useAppSelector(state => state.session.isConnected);
  const title = t(`online.${feature}.title`);

  if (!isConfigured) {
    return (
      <SettingRow
        icon={icon}
        title={title}
        badge={<Badge label={t('online.unavailable')} tone="warning" />}
        description={t(`online.${feature}.notConfigured`)}
      />
    );
  }
  return (
    <SwitchRow
      icon={icon}
      title={title}
      description={t(`online.${feature}.${isEnabled && !isConnected ? 'offline' : 'description'}`)}
      value={isEnabled}
      onChange={value => dispatch(changeSettings({[settingName]: value}))}
    />
  );
}
