import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {SectionTitle} from '../../components/SectionTitle';
import {SettingRow} from '../../components/SettingRow';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useAppSelector} from '../../redux/hooks';
import {SPACING} from '../../theme/tokens';
import {ImportSection} from './ImportSection';
import {ModelRow} from './ModelRow';
import {StorageCard} from './StorageCard';

export function InstalledTab(): ReactElement {
  const {t} = useTranslation();
  const models = useAppSelector(state => state.models.items);
  const paddingBottom = useBottomInset();
  return (
    <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
      <Card>
        {models.map(model => (
          <ModelRow key={model.id} model={model} />
        ))}
        {models.length === 0 && (
          <SettingRow
            icon="cube-off-outline"
            tone="warning"
            title={t('models.noModels.title')}
            description={t('models.noModels.description')}
          />
        )}
      </Card>
      <ImportSection />
      <SectionTitle title={t('models.storage.title')} />
      <StorageCard />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
});
