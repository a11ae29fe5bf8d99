import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SETTING_RANGES} from '../domain/settings';
import {useFormatters} from '../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {changeSettings} from '../redux/thunks/settingsThunks';
import type {IconName} from './Icon';
import {SliderRow} from './SliderRow';

interface Props {
  name: keyof typeof SETTING_RANGES;
  icon: IconName;
  formatValue?: (value: number) => string;
  renderFooter: (value: number) => ReactNode;
}

/** A SliderRow that reads and stores one numeric setting. */
export function SettingSlider({name, icon, formatValue, renderFooter}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.settings[name]);
  return (
    <SliderRow
      icon={icon}
      title={t(`settings.${name}.title`)}
      value={value}
      range={SETTING_RANGES[name]}
      onChange={newValue => dispatch(changeSettings({[name]: newValue}))}
      formatValue={formatValue ?? formatNumber}
      renderFooter={renderFooter}
    />
  );
}
