import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {LoadingView} from '../../components/LoadingView';
import {StateView} from '../../components/StateView';
import {TextButton} from '../../components/TextButton';
import type {Model} from '../../domain/model';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectDiscoveredModels} from '../../redux/selectors/modelSelectors';
import {discoverModels, discoverModelsIfNeeded} from '../../redux/thunks/discoveryThunks';
import {SPACING} from '../../theme/tokens';
import {ModelRow} from './ModelRow';

function renderModel({item}: ListRenderItemInfo<Model>): ReactElement {
  return (
    <Card style={styles.item}>
      <ModelRow model={item} />
    </Card>
  );
}

export function DiscoveryResults(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {requestId, result} = useAppSelector(state => state.discovery);
  const models = useAppSelector(selectDiscoveredModels);
  const paddingBottom = useBottomInset();

  useEffect(() => {
    dispatch(discoverModelsIfNeeded());
  }, [dispatch]);

  function refreshModels(): void {
    dispatch(discoverModels());
  }

  if (result === null || requestId !== null) {
    return <LoadingView label={t('models.discover.loading')} />;
  }
  const [firstFailure] = result.failures;
  if (models.length === 0 && firstFailure) {
    return (
      <StateView
        icon="cloud-alert-outline"
        tone="error"
        title={t('models.discover.failed')}
        description={t(`models.discover.failureReasons.${firstFailure.reason}`)}>
        <Button label={t('common.retry')} onPress={refreshModels} />
      </StateView>
    );
  }
  if (models.length === 0) {
    return (
      <StateView
        icon="cloud-search-outline"
        title={t('models.discover.empty.title')}
        description={t('models.discover.empty.description')}>
        <Button label={t('models.discover.refresh')} onPress={refreshModels} />
      </StateView>
    );
  }
  return (
    <FlashList
      data={models}
      keyExtractor={model => model.id}
      renderItem={renderModel}
      contentContainerStyle={{paddingBottom}}
      ListHeaderComponent={
        <>
          {result.failures.map(({source, reason}) => (
            <View key={source} style={styles.item}>
              <Banner
                icon="cloud-alert-outline"
                title={t(`models.discover.sourceFailed.${source}`)}
                description={t(`models.discover.failureReasons.${reason}`)}
                action={{label: t('common.retry'), onPress: refreshModels}}
              />
            </View>
          ))}
        </>
      }
      ListFooterComponent={
        <TextButton label={t('models.discover.refresh')} onPress={refreshModels} />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: {marginHorizontal: SPACING.lg, marginBottom: SPACING.md},
});
