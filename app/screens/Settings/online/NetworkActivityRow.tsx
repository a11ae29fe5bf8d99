import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../../components/ActionRow';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppSelector} from '../../../redux/hooks';

export function NetworkActivityRow(): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const navigation = useNavigation();
  const {entries, clearedAt} = useAppSelector(state => state.online.activity);
  const [latestEntry] = entries;
  const emptyTextKey = clearedAt === null ? 'nothingSent' : 'nothingSentSinceClearing';
  return (
    <ActionRow
      icon="swap-vertical"
      title={t('online.activity.title')}
      description={
        latestEntry
          ? t('online.activity.latest', {time: formatDate(latestEntry.startedAt, 'PPp')})
          : t(`online.activity.${emptyTextKey}`)
      }
      hasChevron
      onPress={() => navigation.navigate('NetworkActivity')}
    />
  );
}
