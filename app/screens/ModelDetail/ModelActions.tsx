import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import type {Model} from '../../domain/model';
import {isVerifying} from '../../domain/models/download';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectCanDownload} from '../../redux/selectors/modelSelectors';
import {downloadModel, pauseDownload} from '../../redux/thunks/downloadThunks';
import {activateModel} from '../../redux/thunks/modelThunks';

const START_BUTTONS = {
  available: {labelKey: 'models.download.start', icon: 'tray-arrow-down'},
  paused: {labelKey: 'models.download.resume', icon: 'play'},
  failed: {labelKey: 'common.retry', icon: 'refresh'},
} as const;

const DELETE_LABEL_KEYS = {
  downloading: 'common.cancel',
  paused: 'common.cancel',
  failed: 'models.discard.confirm',
  installed: 'common.delete',
} as const;

function PrimaryButton({model}: {model: Model}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const canDownload = useAppSelector(selectCanDownload);
  if (model.state === 'installed') {
    return (
      <Button label={t('models.setActive')} onPress={() => dispatch(activateModel(model.id))} />
    );
  }
  if (model.state === 'downloading') {
    return (
      <Button
        label={t('models.download.pause')}
        icon="pause"
        isDisabled={isVerifying(model)}
        onPress={() => dispatch(pauseDownload({modelId: model.id, pauseReason: 'user'}))}
      />
    );
  }
  const {labelKey, icon} = START_BUTTONS[model.state];
  return (
    <Button
      label={t(labelKey)}
      icon={icon}
      isDisabled={!canDownload}
      onPress={() => dispatch(downloadModel(model.id))}
    />
  );
}

export function ModelActions({model}: {model: Model}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {model.source !== 'bundled' && model.state !== 'available' && (
        <Button
          label={t(DELETE_LABEL_KEYS[model.state])}
          variant="destructiveTinted"
          onPress={() => navigation.navigate('DeleteModel', {modelId: model.id})}
        />
      )}
      {!model.isActive && <PrimaryButton model={model} />}
    </ButtonRow>
  );
}
