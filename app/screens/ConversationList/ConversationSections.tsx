import {subDays} from 'date-fns/subDays';
import upperFirst from 'lodash/upperFirst';
import {memo, type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConversationItem} from '../../domain/list/conversationItem';
import {getDateStyle, groupByDate} from '../../domain/list/listSections';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {loadNextListPage} from '../../redux/thunks/conversationListThunks';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SPACING} from '../../theme/tokens';
import type {CardSection} from '../../components/CardEntryView';
import {CardList} from '../../components/CardList';
import {ConversationRow} from './ConversationRow';
import {NewChatButton} from './NewChatButton';
import {useStartOfToday} from '../../hooks/useStartOfToday';

/** Lets the last row scroll clear of the New chat button, also at the largest font scale. */
const BUTTON_CLEARANCE = 76;

function useSections(startOfToday: number): CardSection<ConversationItem>[] {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const allItems = useAppSelector(state => state.conversationList.items);
  return useMemo(() => {
    const unpinnedItems = allItems.filter(item => !item.isPinned);
    return [
      {title: t('list.sections.pinned'), items: allItems.filter(item => item.isPinned)},
      ...groupByDate(unpinnedItems, startOfToday).map(({name, startsAt, items}) => ({
        title:
          name === 'month'
            ? upperFirst(formatDate(startsAt, 'LLLL y'))
            : t(`list.sections.${name}`),
        items,
      })),
    ];
  }, [allItems, startOfToday, formatDate, t]);
}

export const ConversationSections = memo(function ConversationSections(): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const bottom = useBottomInset();
  const startOfToday = useStartOfToday();
  const sections = useSections(startOfToday);
  const [lastSwipedId, setLastSwipedId] = useState<string | null>(null);
  const startOfYesterday = subDays(startOfToday, 1).getTime();

  function renderRow(item: ConversationItem): ReactElement {
    const isDayInSectionTitle = !item.isPinned && item.updatedAt >= startOfYesterday;
    const dateStyle = isDayInSectionTitle ? 'time' : getDateStyle(item.updatedAt, startOfToday);
    return (
      <ConversationRow
        item={item}
        dateText={formatDate(item.updatedAt, t(`list.datePatterns.${dateStyle}`))}
        isLastSwiped={item.id === lastSwipedId}
        onSwipeStart={setLastSwipedId}
      />
    );
  }

  return (
    <>
      <CardList
        sections={sections}
        renderRow={renderRow}
        paddingBottom={bottom + BUTTON_CLEARANCE}
        onEndReached={() => dispatch(loadNextListPage())}
        onScrollBeginDrag={() => setLastSwipedId(null)}
      />
      <NewChatButton style={[styles.newChatButton, {bottom}]} />
    </>
  );
});

const useStyles = createThemedStyles(colors => ({
  newChatButton: {
    position: 'absolute',
    right: SPACING.lg,
    paddingRight: SPACING.lg + SPACING.xs,
    borderRadius: RADII.round,
    boxShadow: `0 6px 16px ${colors.primary}59`,
  },
}));
