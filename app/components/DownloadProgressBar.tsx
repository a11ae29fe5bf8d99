import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Model} from '../domain/model';
import {getDownloadedFraction} from '../domain/models/download';
import {ProgressBar} from './ProgressBar';

export function DownloadProgressBar({model}: {model: Model}): ReactElement {
  const {t} = useTranslation();
  return (
    <ProgressBar
      label={t('models.download.progress')}
      fraction={getDownloadedFraction(model)}
      color={model.state === 'paused' ? 'secondaryText' : 'accent'}
    />
  );
}
