import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a function that closes the current route. A second call does not close another one. */
export function useDismiss(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
