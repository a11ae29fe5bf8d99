import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/TextButton';
import {TextField} from '../../../components/TextField';
import {useAppDispatch} from '../../../redux/hooks';
import {saveSearchKey, type SearchKeyFailure} from '../../../redux/thunks/searchKeyThunks';

export function SearchKeyInput(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<SearchKeyFailure | null>(null);

  async function saveKey(): Promise<void> {
    if (text !== '') {
      setFailure(await dispatch(saveSearchKey(text)));
    }
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setFailure(null);
  }

  // Every other setting applies without a Save button, so going back must not discard the key.
  const handleScreenRemoval = useEffectEvent(saveKey);
  useEffect(() => navigation.addListener('beforeRemove', handleScreenRemoval), [navigation]);

  return (
    <>
      <TextField
        icon="key-outline"
        label={t('online.searchKey.label')}
        placeholder={t('online.searchKey.placeholder')}
        value={text}
        onChangeText={changeText}
        onBlur={saveKey}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        enterKeyHint="done"
        errorText={failure ? t(`online.searchKey.${failure}`) : undefined}
        accessory={
          text !== '' && (
            <TextButton
              label={t('common.save')}
              accessibilityLabel={t('online.searchKey.save')}
              onPress={saveKey}
            />
          )
        }
      />
      <AppText variant="footnote" color="secondaryText">
        {t('online.searchKey.hint')}
      </AppText>
    </>
  );
}
