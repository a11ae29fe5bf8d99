import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {useDismiss} from '../../hooks/useDismiss';
import {useFormatters} from '../../hooks/useFormatters';
import type {ScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectListedModel, selectStoredModel} from '../../redux/selectors/modelSelectors';
import {deleteModel} from '../../redux/thunks/modelThunks';

/** Confirms the deletion of an installed model, or of an unfinished or failed download. */
export function DeleteModelDialog({navigation, route}: ScreenProps<'DeleteModel'>): ReactElement {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const dispatch = useAppDispatch();
  const dismiss = useDismiss();
  const {modelId} = route.params;
  const model = useAppSelector(state => selectStoredModel(state, modelId));
  const isListed = useAppSelector(state => selectListedModel(state, modelId) !== undefined);

  function confirmDeletion(): void {
    // The detail screen of a listed model stays useful: it offers the download again.
    if (isListed) {
      dismiss();
    } else {
      navigation.popTo('Models');
    }
    dispatch(deleteModel(modelId));
  }

  const texts =
    model?.state === 'installed'
      ? {
          title: t('models.delete.title'),
          description: t('models.delete.description', {
            name: model.name,
            size: formatBytes(model.sizeBytes),
          }),
          confirmLabel: t('common.delete'),
        }
      : {
          title: t('models.discard.title'),
          description: t('models.discard.description'),
          confirmLabel: t('models.discard.confirm'),
        };
  return <Dialog icon="trash-can-outline" isDestructive onConfirm={confirmDeletion} {...texts} />;
}
