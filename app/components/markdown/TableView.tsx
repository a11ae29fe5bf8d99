import {memo, type ReactElement, useCallback, useContext} from 'react';
import {View} from 'react-native';
import type {TableBlock, TableCell} from '../../domain/markdown/blocks';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SPACING} from '../../theme/tokens';
import {GrowingSequence} from './GrowingSequence';
import {HorizontalScroller} from './HorizontalScroller';
import {InlineText} from './InlineText';
import {COMPACT_TEXT_SCALE, estimateTextWidth} from './textMetrics';
import {TextSizeContext} from './TextSizeContext';

/** In characters. A longer word, such as an address, wraps. */
const MAX_COLUMN_LENGTH = 28;

interface RowProps {
  cells: TableCell[];
  columnLengths: number[];
  isHeader?: boolean;
  hasCursor: boolean;
}

const TableRow = memo(function TableRow({cells, columnLengths, isHeader, hasCursor}: RowProps) {
  const styles = useStyles();
  const fontSize = useContext(TextSizeContext) * COMPACT_TEXT_SCALE;
  const columnWidths = columnLengths.map(
    length => estimateTextWidth(Math.min(length, MAX_COLUMN_LENGTH), fontSize) + 2 * SPACING.md,
  );
  const cursorIndex = Math.max(0, cells.map(cell => cell.tokens.length > 0).lastIndexOf(true));
  return (
    <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
      {cells.map(({tokens, alignment}, index) => (
        <View
          key={index}
          role={isHeader ? 'columnheader' : 'cell'}
          style={[styles.cell, {width: columnWidths[index], flexGrow: columnWidths[index]}]}>
          <InlineText
            tokens={tokens}
            scale={COMPACT_TEXT_SCALE}
            isBold={isHeader}
            hasCursor={hasCursor && index === cursorIndex}
            style={{textAlign: alignment}}
          />
        </View>
      ))}
    </View>
  );
});

interface Props {
  block: TableBlock;
  hasCursor: boolean;
}

export function TableView({block: {header, rows, columnLengths}, hasCursor}: Props): ReactElement {
  const styles = useStyles();
  const renderRow = useCallback(
    (cells: TableCell[], key: number, rowHasCursor: boolean) => (
      <TableRow key={key} cells={cells} columnLengths={columnLengths} hasCursor={rowHasCursor} />
    ),
    [columnLengths],
  );
  return (
    <View style={styles.frame}>
      <HorizontalScroller>
        <View role="table">
          <TableRow
            cells={header}
            columnLengths={columnLengths}
            isHeader
            hasCursor={hasCursor && rows.length === 0}
          />
          <GrowingSequence items={rows} hasCursor={hasCursor} renderItem={renderRow} />
        </View>
      </HorizontalScroller>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {overflow: 'hidden', borderRadius: RADII.tile, borderWidth: 1, borderColor: colors.border},
  row: {flexDirection: 'row', paddingHorizontal: SPACING.xs},
  headerRow: {backgroundColor: colors.background},
  bodyRow: {borderTopWidth: 1, borderTopColor: colors.border},
  cell: {padding: SPACING.sm},
}));
