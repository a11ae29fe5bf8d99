import groupBy from 'lodash/groupBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CardList} from '../../components/CardList';
import {MAX_ACTIVITY_ENTRY_COUNT, type NetworkActivityEntry} from '../../domain/networkActivity';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useDayFormatter} from '../../hooks/useDayFormatter';
import {useAppDispatch} from '../../redux/hooks';
import {clearNetworkActivity} from '../../redux/thunks/networkActivityThunks';
import {SPACING} from '../../theme/tokens';
import {ActivityRow} from './ActivityRow';

export function ActivityList({entries}: {entries: NetworkActivityEntry[]}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomInset();
  const formatDay = useDayFormatter();
  const entriesByDay = groupBy(entries, entry => formatDay(entry.startedAt));
  return (
    <>
      <CardList
        sections={Object.entries(entriesByDay).map(([title, items]) => ({title, items}))}
        renderRow={entry => <ActivityRow entry={entry} />}
        paddingBottom={SPACING.xs}
        header={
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
  introduction: {marginHorizontal: SPACING.lg + SPACING.xs, marginTop: SPACING.xs},
  footer: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
});
