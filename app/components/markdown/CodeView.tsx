import {memo, type ReactElement, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CodeBlock} from '../../domain/markdown/blocks';
import {createMessageTextStyle} from '../../hooks/useMessageTextStyle';
import {useAppDispatch} from '../../redux/hooks';
import {copyText} from '../../redux/thunks/deviceThunks';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {FONTS, RADII, SPACING} from '../../theme/tokens';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {GrowingSequence} from './GrowingSequence';
import {HorizontalScroller} from './HorizontalScroller';
import {StreamingCursor} from './StreamingCursor';
import {COMPACT_TEXT_SCALE} from './textMetrics';
import {TextSizeContext} from './TextSizeContext';

const CodeLine = memo(function CodeLine({line, hasCursor}: {line: string; hasCursor: boolean}) {
  const styles = useStyles();
  const sizeStyle = createMessageTextStyle(useContext(TextSizeContext) * COMPACT_TEXT_SCALE);
  return (
    <AppText style={[sizeStyle, styles.line]}>
      {line === '' ? ' ' : line}
      {hasCursor && <StreamingCursor />}
    </AppText>
  );
});

function renderLine(line: string, key: number, hasCursor: boolean): ReactElement {
  return <CodeLine key={key} line={line} hasCursor={hasCursor} />;
}

interface Props {
  block: CodeBlock;
  hasCursor: boolean;
}

export function CodeView({block: {language, lines}, hasCursor}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.header}>
        <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.language}>
          {language === '' ? t('markdown.code') : language}
        </AppText>
        <IconButton
          icon="content-copy"
          iconSize={18}
          label={t('markdown.copyCode')}
          onPress={() => dispatch(copyText(lines.join('\n')))}
        />
      </View>
      <HorizontalScroller>
        <View style={styles.lines}>
          <GrowingSequence items={lines} hasCursor={hasCursor} renderItem={renderLine} />
        </View>
      </HorizontalScroller>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {overflow: 'hidden', borderRadius: RADII.tile, backgroundColor: colors.background},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  language: {flex: 1},
  lines: {padding: SPACING.md},
  line: {fontFamily: FONTS.monospace},
}));
