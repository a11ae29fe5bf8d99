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

/** Says whether the model fits in the phone's memory. Null for an installed model that does. */
export function useModelFitBadge(model: Model): {label: string; tone: Tone} | null {
  const {t} = useTranslation();
  const fit = useAppSelector(state => selectModelFit(state, model));
  if (fit === null || (fit === 'fits' && model.state === 'installed')) {
    return null;
  }
  return {label: t(`models.fit.${fit}`), tone: FIT_TONES[fit]};
}
