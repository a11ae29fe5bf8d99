import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {LoadingView} from '../../components/LoadingView';
import {Screen} from '../../components/Screen';
import {StateView} from '../../components/StateView';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsListEmpty} from '../../redux/selectors/conversationListSelectors';
import {loadConversationList} from '../../redux/thunks/conversationListThunks';
import {SPACING} from '../../theme/tokens';
import {NewChatButton} from './NewChatButton';
import {SearchableList} from './SearchableList';

function ListContent(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.conversationList.status);
  const isEmpty = useAppSelector(selectIsListEmpty);

  if (status === 'loading') {
    return <LoadingView label={t('list.loading')} />;
  }
  if (status === 'failed') {
    return (
      <StateView
        icon="alert-circle-outline"
        tone="error"
        title={t('list.failed.title')}
        description={t('list.failed.description')}>
        <Button label={t('common.retry')} onPress={() => dispatch(loadConversationList())} />
      </StateView>
    );
  }
  if (isEmpty) {
    return (
      <StateView
        icon="chat-outline"
        title={t('list.empty.title')}
        description={t('list.empty.description')}>
        <NewChatButton />
      </StateView>
    );
  }
  return <SearchableList />;
}

export function ConversationListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={styles.header}>
        <AppText role="heading" variant="display">
          {t('list.title')}
        </AppText>
        <IconButton
          icon="cog-outline"
          variant="card"
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ListContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
