import Clipboard from '@react-native-clipboard/clipboard';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Appearance} from 'react-native';
import {getPowerState, getVersion} from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGES} from '../domain/language';
import type {Device} from '../services/device';
import {shareText} from './share';

export const device: Device = {
  getAppVersion: getVersion,
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  setThemeMode: mode => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
  triggerHaptic: () => HapticFeedback.trigger('impactLight'),
  copyText: text => Clipboard.setString(text),
  shareText,

  async isLowPowerMode() {
    const {lowPowerMode} = await getPowerState();
    return lowPowerMode === true;
  },
};
