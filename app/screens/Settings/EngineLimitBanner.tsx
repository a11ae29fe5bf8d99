import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {
  selectActiveContextSize,
  selectIsSafeMode,
} from '../../redux/selectors/activeModelSelectors';
import {clearEngineLimits} from '../../redux/thunks/engineThunks';

/** Appears while the engine runs with less than the settings specify. */
export function EngineLimitBanner(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isSafeMode = useAppSelector(selectIsSafeMode);
  const activeSize = useAppSelector(selectActiveContextSize);
  const storedSize = useAppSelector(state => state.settings.contextSize);
  if (!isSafeMode && activeSize === storedSize) {
    return null;
  }

  const cause = isSafeMode ? 'safeMode' : 'lowMemory';
  const actionKey = isSafeMode ? 'chat.banners.safeMode.action' : 'settings.contextSize.restore';
  return (
    <Banner
      icon="memory"
      title={t(`chat.banners.${cause}.title`)}
      description={t(`chat.banners.${cause}.description`, {contextSize: activeSize})}
      action={{label: t(actionKey), onPress: () => dispatch(clearEngineLimits())}}
    />
  );
}
