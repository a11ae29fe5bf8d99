import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {loadChat} from '../../../redux/thunks/chatThunks';
import {FONTS, MIN_TOUCH_SIZE} from '../../../theme/tokens';
import {Divider} from './Divider';

interface Props {
  conversationId: string;
  onToggle: () => void;
}

export function SummarisedTurnsToggle({conversationId, onToggle}: Props): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => state.chat.summarisedCount);
  const showsSummarised = useAppSelector(state => state.chat.showsSummarised);
  const nextMessageId = useAppSelector(
    state => state.chat.messages.find(({summarised}) => !summarised)?.id,
  );
  if (count === 0) {
    return null;
  }

  function toggleTurns(): void {
    onToggle();
    dispatch(
      loadChat({conversationId, messageId: nextMessageId, showsSummarised: !showsSummarised}),
    );
  }

  return (
    <Touchable
      role="button"
      aria-expanded={showsSummarised}
      onPress={toggleTurns}
      style={styles.target}>
      <Divider>
        {`${t('summary.card.turns', {count})} · `}
        <AppText variant="caption" color="primaryText" style={styles.action}>
          {t(showsSummarised ? 'summary.card.hide' : 'summary.card.show')}
        </AppText>
      </Divider>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  action: {fontFamily: FONTS.semibold},
});
