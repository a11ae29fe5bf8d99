import floor from 'lodash/floor';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SettingRow} from '../../components/SettingRow';
import {SliderRow} from '../../components/SliderRow';
import {SwitchRow} from '../../components/SwitchRow';
import type {SummaryPlan} from '../../domain/summary/planSummary';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {changeSettings} from '../../redux/thunks/settingsThunks';

interface Props {
  plan: SummaryPlan;
  rangeIndex: number;
  onRangeChange: (rangeIndex: number) => void;
  isGenerating: boolean;
}

function roundEstimate(tokenCount: number): number {
  return floor(tokenCount, tokenCount < 1000 ? -1 : -2);
}

export function SummaryOptions({
  plan,
  rangeIndex,
  onRangeChange,
  isGenerating,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showsLiveText = useAppSelector(state => state.settings.showSummaryWhileGenerating);
  const {ranges, turnCount: totalCount} = plan;
  const rowProps = {icon: 'text-box-minus-outline', title: t('summary.range.title')} as const;

  function formatRange(index: number): string {
    return t('summary.range.value', {turnCount: ranges[index]?.turnCount, totalCount});
  }

  function describeRange(index: number): string {
    const {turnCount = 0, freedTokenCount = 0} = ranges[index] ?? {};
    const keptText = t('summary.range.kept', {count: totalCount - turnCount});
    const tokenCount = roundEstimate(freedTokenCount);
    return tokenCount > 0 ? `${keptText} ${t('summary.range.freed', {tokenCount})}` : keptText;
  }

  return (
    <Card>
      {ranges.length > 1 ? (
        <SliderRow
          {...rowProps}
          value={rangeIndex}
          range={{min: 0, max: ranges.length - 1, step: 1}}
          isDisabled={isGenerating}
          onChange={onRangeChange}
          formatValue={formatRange}
          renderFooter={index => (
            <AppText variant="footnote" color="secondaryText">
              {describeRange(index)}
            </AppText>
          )}
        />
      ) : (
        <SettingRow
          {...rowProps}
          description={describeRange(rangeIndex)}
          accessory={
            <AppText variant="label" color="primaryText">
              {formatRange(rangeIndex)}
            </AppText>
          }
        />
      )}
      <SwitchRow
        icon="eye-outline"
        title={t('summary.showLive')}
        value={showsLiveText}
        onChange={value => dispatch(changeSettings({showSummaryWhileGenerating: value}))}
      />
    </Card>
  );
}
