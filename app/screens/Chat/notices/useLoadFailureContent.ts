import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../components/Icon';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {selectAlternativeModel} from '../../../redux/selectors/chatViewSelectors';
import {selectSmallerContextSize} from '../../../redux/selectors/engineSelectors';
import type {LoadFailure} from '../../../redux/slices/engineSlice';
import {switchToActiveModel} from '../../../redux/thunks/chatThunks';
import {retryLoad} from '../../../redux/thunks/prepareChat';
import {changeSettings} from '../../../redux/thunks/settingsThunks';

const ICONS: Record<LoadFailure['cause'], IconName> = {
  noModel: 'cube-outline',
  loadFailed: 'alert-circle-outline',
  outOfMemory: 'memory',
  insufficientStorage: 'harddisk',
};

export interface LoadFailureProps {
  conversationId: string;
  failure: LoadFailure;
}

interface Action {
  label: string;
  onPress: () => void;
}

interface LoadFailureContent {
  icon: IconName;
  title: string;
  description: string;
  /** The first one is the most likely to resolve the failure. */
  actions: Action[];
}

function useActions(
  {conversationId, failure}: LoadFailureProps,
  contextSize: number | null,
): Action[] {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {navigate} = useNavigation();
  const alternativeModel = useAppSelector(selectAlternativeModel);

  const retryAction = {label: t('common.retry'), onPress: () => dispatch(retryLoad())};
  const modelActions: Action[] = [{label: t('chat.openModels'), onPress: () => navigate('Models')}];
  if (alternativeModel) {
    modelActions.unshift({
      label: t('chat.menu.useModel', {modelName: alternativeModel.name}),
      onPress: () => dispatch(switchToActiveModel(conversationId)),
    });
  }

  if (failure.cause === 'outOfMemory' && contextSize !== null) {
    return [
      {
        label: t('chat.loadFailure.useContext', {contextSize}),
        onPress: () => dispatch(changeSettings({contextSize})),
      },
      retryAction,
      {label: t('chat.openSettings'), onPress: () => navigate('Settings')},
    ];
  }
  return failure.cause === 'noModel' ? modelActions : [retryAction, ...modelActions];
}

export function useLoadFailureContent(props: LoadFailureProps): LoadFailureContent {
  const {t} = useTranslation();
  const {formatBytes} = useFormatters();
  const smallerContextSize = useAppSelector(selectSmallerContextSize);
  const actions = useActions(props, smallerContextSize);
  const {failure} = props;

  function getDescription(): string {
    if (failure.cause === 'insufficientStorage') {
      const size = formatBytes(failure.requiredBytes);
      return t('chat.loadFailure.insufficientStorage.description', {size});
    }
    return failure.cause === 'outOfMemory' && smallerContextSize === null
      ? t('chat.loadFailure.smallestContext')
      : t(`chat.loadFailure.${failure.cause}.description`);
  }

  return {
    icon: ICONS[failure.cause],
    title: t(`chat.loadFailure.${failure.cause}.title`),
    description: getDescription(),
    actions,
  };
}
