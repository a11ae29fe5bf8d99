import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {StateView} from '../../components/StateView';
import {isUnfinished} from '../../domain/models/download';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../redux/hooks';
import {selectListedModel, selectStoredModel} from '../../redux/selectors/modelSelectors';
import {DownloadBanner} from './DownloadBanner';
import {DownloadCard} from './DownloadCard';
import {ModelActions} from './ModelActions';
import {ModelHeading} from './ModelHeading';
import {ModelProperties} from './ModelProperties';

export function ModelDetailScreen({navigation, route}: ScreenProps<'ModelDetail'>): ReactElement {
  const {t} = useTranslation();
  const {modelId} = route.params;
  const model = useAppSelector(
    state => selectStoredModel(state, modelId) ?? selectListedModel(state, modelId),
  );

  if (!model) {
    return (
      <Screen>
        <ScreenHeader title={t('models.detail.title')} />
        <StateView
          icon="cube-off-outline"
          title={t('models.detail.missing.title')}
          description={t('models.detail.missing.description')}>
          <Button
            label={t('models.detail.missing.action')}
            onPress={() => navigation.popTo('Models')}
          />
        </StateView>
      </Screen>
    );
  }
  return (
    <ScrollScreen title={t('models.detail.title')} footer={<ModelActions model={model} />}>
      <ModelHeading model={model} />
      {model.failureReason !== null && (
        <Banner
          icon="file-alert-outline"
          tone="error"
          title={t('models.status.failed')}
          description={t(`models.failureReasons.${model.failureReason}`)}
        />
      )}
      <DownloadBanner model={model} />
      {isUnfinished(model) && <DownloadCard model={model} />}
      <ModelProperties model={model} />
    </ScrollScreen>
  );
}
