import {memo, type ReactElement, useCallback, useContext} from 'react';
import {View} from 'react-native';
import type {ListBlock, ListItem, MarkdownBlock} from '../../domain/markdown/blocks';
import {createMessageTextStyle} from '../../hooks/useMessageTextStyle';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {FONTS, SPACING} from '../../theme/tokens';
import {AppText} from '../AppText';
import {CodeView} from './CodeView';
import {GrowingSequence} from './GrowingSequence';
import {InlineText} from './InlineText';
import {StreamingCursor} from './StreamingCursor';
import {TableView} from './TableView';
import {estimateTextWidth} from './textMetrics';
import {TextSizeContext} from './TextSizeContext';

/** Deeper headings have the size of the body text. */
const HEADING_SCALES: Record<number, number> = {1: 1.3, 2: 1.18, 3: 1.06};

interface BlockProps<Block> {
  block: Block;
  hasCursor: boolean;
}

interface SequenceProps {
  blocks: MarkdownBlock[];
  hasCursor: boolean;
}

interface ListItemProps extends SequenceProps {
  marker: string;
  markerWidth: number;
}

const ListItemView = memo(function ListItemView({
  marker,
  markerWidth,
  blocks,
  hasCursor,
}: ListItemProps) {
  const styles = useStyles();
  const sizeStyle = createMessageTextStyle(useContext(TextSizeContext));
  return (
    <View role="listitem" style={styles.listItem}>
      <AppText color="primaryText" style={[sizeStyle, styles.marker, {minWidth: markerWidth}]}>
        {marker}
      </AppText>
      <View style={styles.listItemContent}>
        <BlockSequence blocks={blocks} hasCursor={hasCursor} />
      </View>
    </View>
  );
});

function ListView({block: {items}, hasCursor}: BlockProps<ListBlock>): ReactElement {
  const styles = useStyles();
  const markerLength = Math.max(...items.map(({marker}) => marker.length));
  const markerWidth = estimateTextWidth(markerLength, useContext(TextSizeContext));
  const renderItem = useCallback(
    (item: ListItem, key: number, itemHasCursor: boolean) => (
      <ListItemView key={key} {...item} markerWidth={markerWidth} hasCursor={itemHasCursor} />
    ),
    [markerWidth],
  );
  return (
    <View role="list" style={styles.list}>
      <GrowingSequence items={items} hasCursor={hasCursor} renderItem={renderItem} />
    </View>
  );
}

const BlockView = memo(function BlockView({block, hasCursor}: BlockProps<MarkdownBlock>) {
  const styles = useStyles();
  switch (block.type) {
    case 'text':
      return block.headingLevel === null ? (
        <InlineText tokens={block.tokens} hasCursor={hasCursor} />
      ) : (
        <InlineText
          role="heading"
          tokens={block.tokens}
          scale={HEADING_SCALES[block.headingLevel]}
          isBold
          hasCursor={hasCursor}
        />
      );
    case 'list':
      return <ListView block={block} hasCursor={hasCursor} />;
    case 'quote':
      return (
        <View style={styles.quote}>
          <BlockSequence blocks={block.blocks} hasCursor={hasCursor} />
        </View>
      );
    case 'code':
      return <CodeView block={block} hasCursor={hasCursor} />;
    case 'table':
      return <TableView block={block} hasCursor={hasCursor} />;
    case 'rule':
      return (
        <>
          <View role="separator" style={styles.rule} />
          {hasCursor && <StreamingCursor />}
        </>
      );
  }
});

function renderBlock(block: MarkdownBlock, key: number, hasCursor: boolean): ReactElement {
  return <BlockView key={key} block={block} hasCursor={hasCursor} />;
}

/** Lists and quotes contain sequences of their own, so these components share a module. */
export function BlockSequence({blocks, hasCursor}: SequenceProps): ReactElement {
  return <GrowingSequence items={blocks} hasCursor={hasCursor} renderItem={renderBlock} />;
}

const useStyles = createThemedStyles(colors => ({
  list: {gap: SPACING.xs},
  listItem: {flexDirection: 'row', gap: SPACING.sm},
  listItemContent: {flex: 1, gap: SPACING.xs},
  marker: {fontFamily: FONTS.medium, fontVariant: ['tabular-nums'], textAlign: 'right'},
  quote: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  rule: {height: 1, marginVertical: SPACING.xs, backgroundColor: colors.border},
}));
