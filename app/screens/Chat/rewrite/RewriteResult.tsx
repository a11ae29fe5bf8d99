import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {MarkdownText} from '../../../components/markdown/MarkdownText';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {convertMarkdownToPlainText} from '../../../domain/markdown/plainText';
import {compareTexts} from '../../../domain/textChanges';
import {SPACING} from '../../../theme/tokens';
import {ChangesText} from './ChangesText';

interface Props {
  originalText: string;
  rewrittenText: string;
}

/** The content of a finished rewrite's bubble. */
export function RewriteResult({originalText, rewrittenText}: Props): ReactElement {
  const {t} = useTranslation();
  const [view, setView] = useState<'text' | 'changes'>('text');
  const segments = useMemo(
    () =>
      compareTexts(
        convertMarkdownToPlainText(originalText),
        convertMarkdownToPlainText(rewrittenText),
      ),
    [originalText, rewrittenText],
  );
  const changeCount = segments.filter(segment => segment.type === 'changed').length;

  return (
    <View style={styles.container}>
      {changeCount === 0 ? (
        <View style={styles.notice}>
          <Icon name="check-circle-outline" size={18} color="success" />
          <AppText variant="smallStrong" color="success" style={styles.noticeText}>
            {t('markdown.rewrite.noChanges')}
          </AppText>
        </View>
      ) : (
        <SegmentedControl
          label={t('markdown.rewrite.view')}
          options={[
            {value: 'text', label: t('markdown.rewrite.text')},
            {value: 'changes', label: t('markdown.rewrite.changes', {count: changeCount})},
          ]}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'text' ? (
        <MarkdownText text={rewrittenText} />
      ) : (
        <ChangesText segments={segments} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.md},
  notice: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  noticeText: {flexShrink: 1},
});
