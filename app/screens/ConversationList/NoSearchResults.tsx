import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Button} from '../../components/Button';
import {StateView} from '../../components/StateView';
import {useAnnouncement} from '../../hooks/useAnnouncement';

interface Props {
  query: string;
  hasFailed: boolean;
  onClear: () => void;
  onRetry: () => void;
}

export function NoSearchResults({query, hasFailed, onClear, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const title = t(hasFailed ? 'list.search.failed.title' : 'list.search.empty.title');
  useAnnouncement(title);
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      {hasFailed ? (
        <StateView
          icon="alert-circle-outline"
          tone="error"
          title={title}
          description={t('list.search.failed.description')}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </StateView>
      ) : (
        <StateView
          icon="magnify"
          title={title}
          description={t('list.search.empty.description', {query})}>
          <Button label={t('list.search.showAll')} variant="card" onPress={onClear} />
        </StateView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
