import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {MistakesNoticeRow} from '../../components/MistakesNoticeRow';
import {SectionTitle} from '../../components/SectionTitle';
import {SettingRow} from '../../components/SettingRow';
import {useAppSelector} from '../../redux/hooks';
import {selectGpuUsage} from '../../redux/selectors/activeModelSelectors';
import {selectActiveModel} from '../../redux/selectors/modelSelectors';

export function ModelSection(): ReactElement {
  const {t} = useTranslation();
  const model = useAppSelector(selectActiveModel);
  const gpuUsage = useAppSelector(selectGpuUsage);
  const licence = model?.metadata.licence;
  return (
    <>
      <SectionTitle title={t('about.model.title')} />
      <Card>
        {model ? (
          <SettingRow
            icon="cube-outline"
            title={model.name}
            description={licence ? t('about.model.licence', {licence}) : t('about.model.noLicence')}
          />
        ) : (
          <SettingRow icon="cube-outline" title={t('settings.models.none')} />
        )}
        <SettingRow
          icon="speedometer"
          title={t('about.gpu.title')}
          description={t(`about.gpu.${gpuUsage}`)}
        />
        <MistakesNoticeRow />
      </Card>
    </>
  );
}
