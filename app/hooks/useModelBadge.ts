import {useTranslation} from 'react-i18next';
import type {Model} from '../domain/model';
import type {ModelFit} from '../domain/models/modelFit';
import {useAppSelector} from '../redux/hooks';
import {selectModelFit} from '../redux/selectors/modelSelectors';
import type {Tone} from '../theme/colors';

const FIT_TONES: Record<ModelFit, Tone> = {
  fits: 'success',
  needsSmallerContext: 'warning',
  tooLarge: 'error',
};

/** Marks the active model, and says whether another one fits unless it is installed and does. */
export function useModelBadge(model: Model): {label: string; tone: Tone} | null {
  const {t} = useTranslation();
  const fit = useAppSelector(state => selectModelFit(state, model));
  if (model.isActive) {
    return {label: t('models.active'), tone: 'success'};
  }
  if (fit === null || (fit === 'fits' && model.state === 'installed')) {
    return null;
  }
  return {label: t(`models.fit.${fit}`), tone: FIT_TONES[fit]};
}
