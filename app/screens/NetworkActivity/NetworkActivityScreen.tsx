import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StateView} from '../../components/StateView';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../redux/hooks';
import {ActivityList} from './ActivityList';

export function NetworkActivityScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {entries, clearedAt} = useAppSelector(state => state.online.activity);
  const emptyTexts =
    clearedAt === null
      ? {
          title: t('online.activity.empty.title'),
          description: t('online.activity.empty.description'),
        }
      : {
          title: t('online.activity.cleared.title'),
          description: t('online.activity.cleared.description', {
            time: formatDate(clearedAt, 'PPPp'),
          }),
        };
  return (
    <Screen>
      <ScreenHeader title={t('online.activity.title')} />
      {entries.length > 0 ? (
        <ActivityList entries={entries} />
      ) : (
        <StateView icon="shield-check-outline" tone="success" {...emptyTexts} />
      )}
    </Screen>
  );
}
