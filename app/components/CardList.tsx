import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {SectionTitle} from './SectionTitle';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADII, SPACING} from '../theme/tokens';

export interface CardSection<Item> {
  title?: string;
  items: Item[];
}

type Entry<Item> =
  | {type: 'title'; key: string; title: string}
  | {type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean};

interface Props<Item> {
  /** A section without items is left out. */
  sections: CardSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  paddingBottom: number;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
  onEndReached?: () => void;
  onScrollBeginDrag?: () => void;
}

/** A row that moves to the top must come into view, instead of the list following the old rows. */
const NO_ANCHORING = {disabled: true};

function flattenSection<Item extends {id: string | number}>({
  title,
  items,
}: CardSection<Item>): Entry<Item>[] {
  const rows = items.map((item, index) => ({
    type: 'row' as const,
    key: `row:${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && rows.length > 0 ? [{type: 'title', key: `title:${title}`, title}, ...rows] : rows;
}

/** A recycling list that draws each section as a title above a card of rows. */
export function CardList<Item extends {id: string | number}>({
  sections,
  renderRow,
  header,
  paddingBottom,
  scrollResetKey,
  onEndReached,
  onScrollBeginDrag,
}: Props<Item>): ReactElement {
  const styles = useStyles();
  const entries = useMemo(() => sections.flatMap(flattenSection), [sections]);
  const listRef = useRef<FlashListRef<Entry<Item>>>(null);

  useEffect(() => listRef.current?.scrollToTop({animated: false}), [scrollResetKey]);

  function renderEntry({item: entry}: {item: Entry<Item>}): ReactElement {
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

  return (
    <FlashList
      ref={listRef}
      data={entries}
      ListHeaderComponent={header}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      maintainVisibleContentPosition={NO_ANCHORING}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      onScrollBeginDrag={onScrollBeginDrag}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom}}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  title: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm},
  row: {overflow: 'hidden', marginHorizontal: SPACING.lg, backgroundColor: colors.card},
  firstRow: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  dividedRow: {borderTopWidth: 1, borderTopColor: colors.border},
  lastRow: {borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card},
}));
