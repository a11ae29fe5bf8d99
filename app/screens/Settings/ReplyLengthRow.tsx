import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {SettingSlider} from '../../components/SettingSlider';
import {computeTokenBudget} from '../../domain/prompt/tokenBudget';
import {useAppSelector} from '../../redux/hooks';
import {selectActiveContextSize} from '../../redux/selectors/activeModelSelectors';
import {SliderWarning} from './SliderWarning';

export function ReplyLengthRow(): ReactElement {
  const {t} = useTranslation();
  const contextSize = useAppSelector(selectActiveContextSize);

  function renderFooter(maxNewTokens: number): ReactElement {
    const {replyTokenLimit} = computeTokenBudget(contextSize, maxNewTokens);
    return (
      <>
        <AppText variant="footnote" color="secondaryText">
          {t('settings.maxNewTokens.description')}
        </AppText>
        {replyTokenLimit < maxNewTokens && (
          <SliderWarning
            color="warning"
            text={t('settings.maxNewTokens.capped', {limit: replyTokenLimit})}
          />
        )}
      </>
    );
  }

  return <SettingSlider name="maxNewTokens" icon="text-long" renderFooter={renderFooter} />;
}
