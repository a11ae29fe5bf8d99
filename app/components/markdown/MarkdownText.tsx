import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MarkdownBlock} from '../../domain/markdown/blocks';
import {createIncrementalParser} from '../../domain/markdown/incrementalParser';
import {useMessageTextStyle} from '../../hooks/useMessageTextStyle';
import {SPACING} from '../../theme/tokens';
import {BlockSequence} from './BlockSequence';
import {TextSizeContext} from './TextSizeContext';

const EMPTY_PARAGRAPH: MarkdownBlock = {type: 'text', headingLevel: null, tokens: []};

interface Props {
  text: string;
  /** Hides unfinished syntax at the end of text, and shows the cursor there. */
  isStreaming?: boolean;
  /** Overrides the text size setting. */
  textSize?: number;
}

/** When text grows, only its last block, list item, table row or code lines render again. */
export function MarkdownText({text, isStreaming = false, textSize}: Props): ReactElement {
  const {fontSize} = useMessageTextStyle();
  const [parseText] = useState(createIncrementalParser);
  const blocks = useMemo(() => parseText(text, isStreaming), [parseText, text, isStreaming]);
  return (
    <TextSizeContext value={textSize ?? fontSize}>
      <View style={styles.blocks}>
        <BlockSequence
          blocks={blocks.length > 0 ? blocks : [EMPTY_PARAGRAPH]}
          hasCursor={isStreaming}
        />
      </View>
    </TextSizeContext>
  );
}

const styles = StyleSheet.create({blocks: {gap: SPACING.md}});
