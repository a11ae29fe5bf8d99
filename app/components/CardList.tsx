import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo} from 'react';
import {CardEntryView, type CardItem, type CardSection, createCardEntries} from './CardEntryView';

interface Props<Item> {
  sections: CardSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  paddingBottom: number;
  onEndReached?: () => void;
  onScrollBeginDrag?: () => void;
}

/** A row that moves to the top must come into view, instead of the list following the old rows. */
const NO_ANCHORING = {disabled: true};

/** A recycling list of card sections. */
export function CardList<Item extends CardItem>({
  sections,
  renderRow,
  header,
  paddingBottom,
  onEndReached,
  onScrollBeginDrag,
}: Props<Item>): ReactElement {
  const entries = useMemo(() => sections.flatMap(createCardEntries), [sections]);
  return (
    <FlashList
      data={entries}
      ListHeaderComponent={header}
      renderItem={({item}) => <CardEntryView entry={item} renderRow={renderRow} />}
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
