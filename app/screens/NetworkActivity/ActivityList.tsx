import {FlashList} from '@shopify/flash-list';
import {isSameDay} from 'date-fns/isSameDay';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {MAX_ACTIVITY_ENTRY_COUNT, type NetworkActivityEntry} from '../../domain/networkActivity';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useAppDispatch} from '../../redux/hooks';
import {clearNetworkActivity} from '../../redux/thunks/networkActivityThunks';
import {SPACING} from '../../theme/tokens';
import {type ActivityItem, ActivityRow} from './ActivityRow';

function isOnSameDay(entry: NetworkActivityEntry, otherEntry?: NetworkActivityEntry): boolean {
  return otherEntry !== undefined && isSameDay(entry.startedAt, otherEntry.startedAt);
}

function createItems(entries: NetworkActivityEntry[]): ActivityItem[] {
  return entries.map((entry, index) => ({
    entry,
    isSectionStart: !isOnSameDay(entry, entries[index - 1]),
    isSectionEnd: !isOnSameDay(entry, entries[index + 1]),
  }));
}

export function ActivityList({entries}: {entries: NetworkActivityEntry[]}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomInset();
  const items = useMemo(() => createItems(entries), [entries]);
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={item => String(item.entry.id)}
        renderItem={({item}) => <ActivityRow {...item} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <AppText variant="small" color="secondaryText" style={styles.introduction}>
            {t('online.activity.introduction', {count: MAX_ACTIVITY_ENTRY_COUNT})}
          </AppText>
        }
      />
      <View style={[styles.footer, {paddingBottom}]}>
        <Button
          label={t('online.activity.clear')}
          variant="destructiveTinted"
          onPress={() => dispatch(clearNetworkActivity())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  introduction: {marginHorizontal: SPACING.xs},
  footer: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
});
