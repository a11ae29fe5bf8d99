import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../../components/TextButton';
import {TextField} from '../../../components/TextField';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {removeSearchKey} from '../../../redux/thunks/searchKeyThunks';
import {SPACING} from '../../../theme/tokens';
import {SearchKeyInput} from './SearchKeyInput';

/** Replaces the stored key, which is never read back into a screen. */
const KEY_MASK = '•'.repeat(12);

/** A stored key stays visible, and removable, while web search is off. */
export function SearchKeyField(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hasSearchKey = useAppSelector(state => state.online.hasSearchKey);
  const isKeyRequired = useAppSelector(
    state => state.settings.searchEnabled && state.online.isConfigured.search,
  );

  if (!hasSearchKey && !isKeyRequired) {
    return null;
  }
  return (
    <View style={styles.container}>
      {hasSearchKey ? (
        <TextField
          icon="key-outline"
          label={t('online.searchKey.label')}
          value={KEY_MASK}
          readOnly
          secureTextEntry
          accessory={
            <TextButton
              label={t('online.searchKey.remove')}
              accessibilityLabel={t('online.searchKey.removeLabel')}
              onPress={() => dispatch(removeSearchKey())}
            />
          }
        />
      ) : (
        <SearchKeyInput />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
