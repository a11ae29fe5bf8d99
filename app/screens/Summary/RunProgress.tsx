import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {StreamingCursor} from '../../components/markdown/StreamingCursor';
import {ProgressBar} from '../../components/ProgressBar';
import {useDismiss} from '../../hooks/useDismiss';
import {useLoadLabel} from '../../hooks/useLoadLabel';
import {useAppSelector} from '../../redux/hooks';
import {TYPOGRAPHY} from '../../theme/tokens';
import {SummaryPanel} from './SummaryPanel';

const LIVE_LINE_COUNT = 4;

/** Has a fixed height, so that the sheet does not move while the text grows. */
function LiveText({text}: {text: string}): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({animated: false})}
      style={styles.liveText}>
      <AppText>
        {text}
        <StreamingCursor />
      </AppText>
    </ScrollView>
  );
}

export function RunProgress(): ReactElement {
  const {t} = useTranslation();
  const dismiss = useDismiss();
  const loadLabel = useLoadLabel();
  const showsLiveText = useAppSelector(state => state.settings.showSummaryWhileGenerating);
  const progress = useAppSelector(({summary: {run}}) =>
    run.status === 'generating' ? run.progress : null,
  );
  const {text = '', fraction = 0, passNumber = 1, passCount = 1} = progress ?? {};

  function getPassLabel(): string {
    if (passCount > 1) {
      return t('summary.generatingPass', {passNumber, passCount});
    }
    return t(text === '' ? 'chat.wait.reading' : 'summary.generating');
  }

  return (
    <>
      <SummaryPanel title={loadLabel ?? getPassLabel()}>
        {(passCount > 1 || !showsLiveText) && (
          <ProgressBar label={t('summary.generating')} fraction={fraction} />
        )}
        {showsLiveText && <LiveText text={text} />}
      </SummaryPanel>
      <Button label={t('common.cancel')} variant="card" onPress={dismiss} />
    </>
  );
}

const styles = StyleSheet.create({
  liveText: {height: LIVE_LINE_COUNT * TYPOGRAPHY.body.lineHeight},
});
