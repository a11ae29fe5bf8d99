import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {SectionTitle} from '../../components/SectionTitle';
import {SwitchRow} from '../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {changeSettings} from '../../redux/thunks/settingsThunks';
import {NetworkActivityRow} from './online/NetworkActivityRow';
import {OnlineFeatureRow} from './online/OnlineFeatureRow';
import {SearchKeyField} from './online/SearchKeyField';

export function OnlineSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const crashReportsEnabled = useAppSelector(state => state.settings.crashReportsEnabled);
  return (
    <>
      <SectionTitle title={t('online.title')} />
      <Card>
        <OnlineFeatureRow feature="discovery" icon="cloud-search-outline" />
        <View>
          <OnlineFeatureRow feature="search" icon="web" />
          <SearchKeyField />
        </View>
        <SwitchRow
          icon="bug-outline"
          title={t('online.crashReports.title')}
          description={t('online.crashReports.description')}
          value={crashReportsEnabled}
          onChange={value => dispatch(changeSettings({crashReportsEnabled: value}))}
        />
        <NetworkActivityRow />
      </Card>
    </>
  );
}
