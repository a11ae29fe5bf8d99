import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAppDispatch} from '../../redux/hooks';
import {readFreeBytes} from '../../redux/thunks/modelThunks';
import {SPACING} from '../../theme/tokens';
import {DiscoverTab} from './DiscoverTab';
import {InstalledTab} from './InstalledTab';

const TABS = ['installed', 'discover'] as const;

export function ModelsScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [tab, setTab] = useState<(typeof TABS)[number]>('installed');

  useEffect(() => {
    dispatch(readFreeBytes());
  }, [dispatch]);

  return (
    <Screen>
      <ScreenHeader title={t('models.title')} />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('models.tabs.label')}
          options={TABS.map(value => ({value, label: t(`models.tabs.${value}`)}))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'installed' ? (
        <InstalledTab />
      ) : (
        <DiscoverTab onShowInstalled={() => setTab('installed')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
});
