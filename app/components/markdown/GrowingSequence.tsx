import chunk from 'lodash/chunk';
import {memo, type ReactElement} from 'react';

const GROUP_SIZE = 16;

interface Props<Item> {
  items: Item[];
  /** Applies to the last item. */
  hasCursor: boolean;
  /** Every item renders again when this function's identity changes. */
  renderItem: (item: Item, key: number, hasCursor: boolean) => ReactElement;
}

function Group<Item>({items, hasCursor, renderItem}: Props<Item>): ReactElement[] {
  return items.map((item, index) =>
    renderItem(item, index, hasCursor && index === items.length - 1),
  );
}

function areGroupPropsEqual<Item>(previous: Props<Item>, next: Props<Item>): boolean {
  return (
    previous.renderItem === next.renderItem &&
    previous.hasCursor === next.hasCursor &&
    previous.items.length === next.items.length &&
    previous.items.every((item, index) => item === next.items[index])
  );
}

// The type that memo returns drops the type parameter.
const MemoizedGroup = memo(Group, areGroupPropsEqual) as unknown as typeof Group;

/** Renders items in groups, so that React visits only the last group when the last item changes. */
export function GrowingSequence<Item>({items, hasCursor, renderItem}: Props<Item>): ReactElement[] {
  const groups = chunk(items, GROUP_SIZE);
  return groups.map((group, index) => (
    <MemoizedGroup
      key={index}
      items={group}
      hasCursor={hasCursor && index === groups.length - 1}
      renderItem={renderItem}
    />
  ));
}
