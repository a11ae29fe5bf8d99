import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {TextChange, TextSegment} from '../../../domain/textChanges';
import {useMessageTextStyle} from '../../../hooks/useMessageTextStyle';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {FONTS} from '../../../theme/tokens';
import {describeSegments} from './describeSegments';

/** A narrow no-break space. It widens a highlight, because a nested Text has no padding. */
const HIGHLIGHT_PADDING = '\u202f';

/** Gives line breaks, and spaces that changed on their own, a visible symbol. */
function formatHighlight(text: string): string {
  const visibleText = text.replace(/^ +$/, '␣').replaceAll('\n', '¶\n');
  return HIGHLIGHT_PADDING + visibleText + (text.endsWith('\n') ? '' : HIGHLIGHT_PADDING);
}

function ChangeSpan({change: {removedText, addedText}}: {change: TextChange}): ReactElement {
  const styles = useStyles();
  // A space that gave way to a line break or a hyphen needs no mark of its own.
  const showsRemoval = addedText === '' || !['', ' '].includes(removedText);
  return (
    <>
      {showsRemoval && <Text style={styles.removed}>{formatHighlight(removedText)}</Text>}
      {showsRemoval && addedText !== '' && ' '}
      {addedText !== '' && <Text style={styles.added}>{formatHighlight(addedText)}</Text>}
    </>
  );
}

/** Removed words are struck through and added words are underlined, so colour is not the only cue. */
export const ChangesText = memo(function ChangesText({segments}: {segments: TextSegment[]}) {
  const {t} = useTranslation();
  const textStyle = useMessageTextStyle();
  return (
    <AppText aria-label={describeSegments(segments, t)} style={textStyle}>
      {segments.map((segment, index) =>
        segment.type === 'changed' ? <ChangeSpan key={index} change={segment} /> : segment.text,
      )}
    </AppText>
  );
});

const useStyles = createThemedStyles(colors => ({
  removed: {
    color: colors.error,
    backgroundColor: colors.errorTint,
    textDecorationLine: 'line-through',
  },
  added: {
    color: colors.success,
    backgroundColor: colors.successTint,
    fontFamily: FONTS.medium,
    textDecorationLine: 'underline',
  },
}));
