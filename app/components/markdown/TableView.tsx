import {memo, type ReactElement, useContext} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {TableBlock, TableCell} from '../../domain/markdown/blocks';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SPACING} from '../../theme/tokens';
import {HorizontalScroller} from './HorizontalScroller';
import {InlineText} from './InlineText';
import {COMPACT_TEXT_SCALE, estimateTextWidth} from './textMetrics';
import {TextSizeContext} from './TextSizeContext';

/** In characters. A longer word, such as an address, wraps. */
const MAX_COLUMN_LENGTH = 28;

interface RowProps {
  cells: TableCell[];
  columnWidths: number[];
  isHeader?: boolean;
  hasCursor: boolean;
}

function areRowPropsEqual(previous: RowProps, next: RowProps): boolean {
  return (
    previous.cells === next.cells &&
    previous.hasCursor === next.hasCursor &&
    shallowEqual(previous.columnWidths, next.columnWidths)
  );
}

const TableRow = memo(function TableRow({cells, columnWidths, isHeader, hasCursor}: RowProps) {
  const styles = useStyles();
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
}, areRowPropsEqual);

interface Props {
  block: TableBlock;
  hasCursor: boolean;
}

export function TableView({block: {header, rows, columnLengths}, hasCursor}: Props): ReactElement {
  const styles = useStyles();
  const fontSize = useContext(TextSizeContext) * COMPACT_TEXT_SCALE;
  const columnWidths = columnLengths.map(
    length => estimateTextWidth(Math.min(length, MAX_COLUMN_LENGTH), fontSize) + 2 * SPACING.md,
  );
  return (
    <View style={styles.frame}>
      <HorizontalScroller>
        <View role="table">
          <TableRow
            cells={header}
            columnWidths={columnWidths}
            isHeader
            hasCursor={hasCursor && rows.length === 0}
          />
          {rows.map((cells, index) => (
            <TableRow
              key={index}
              cells={cells}
              columnWidths={columnWidths}
              hasCursor={hasCursor && index === rows.length - 1}
            />
          ))}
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
