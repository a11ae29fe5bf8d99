import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADII, SPACING} from '../theme/tokens';
import {SectionTitle} from './SectionTitle';

export interface CardItem {
  id: string | number;
}

export interface CardSection<Item> {
  title?: string;
  items: Item[];
}

export type CardEntry<Item> =
  | {type: 'title'; key: string; title: string}
  | {type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean};

/** A section without items has no entries. */
export function createCardEntries<Item extends CardItem>({
  title,
  items,
}: CardSection<Item>): CardEntry<Item>[] {
  const rows = items.map((item, index) => ({
    type: 'row' as const,
    key: `row:${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && rows.length > 0 ? [{type: 'title', key: `title:${title}`, title}, ...rows] : rows;
}

interface Props<Item> {
  entry: CardEntry<Item>;
  renderRow: (item: Item) => ReactElement;
}

/** One entry of a virtualised list that draws each section as a title above a card of rows. */
export function CardEntryView<Item>({entry, renderRow}: Props<Item>): ReactElement {
  const styles = useStyles();
  return entry.type === 'title' ? (
    <View style={styles.title}>
      <SectionTitle title={entry.title} />
    </View>
  ) : (
    <View
      style={[
        styles.row,
        entry.isFirst ? styles.firstRow : styles.dividedRow,
        entry.isLast && styles.lastRow,
      ]}>
      {renderRow(entry.item)}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  title: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm},
  row: {overflow: 'hidden', marginHorizontal: SPACING.lg, backgroundColor: colors.card},
  firstRow: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  dividedRow: {borderTopWidth: 1, borderTopColor: colors.border},
  lastRow: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
}));
