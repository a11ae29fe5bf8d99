import Clipboard from '@react-native-clipboard/clipboard';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Appearance, Share} from 'react-native';
import {getPowerState} from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import {findBestLanguageTag} from 'react-native-localize';
import {device} from './device';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getPowerState: jest.fn(),
  getVersion: () => '1.2.3',
}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));

test('reports the version of the installed app', () => {
  expect(device.getAppVersion()).toBe('1.2.3');
});

test("uses the phone's preferred language", () => {
  jest.mocked(findBestLanguageTag).mockReturnValue({languageTag: 'da', isRTL: false});

  expect(device.getLanguage()).toBe('da');
});

test('uses English when the phone has no supported language', () => {
  jest.mocked(findBestLanguageTag).mockReturnValue(undefined);

  expect(device.getLanguage()).toBe('en');
});

test.each([
  [{lowPowerMode: true}, true],
  [{lowPowerMode: false}, false],
  [{}, false],
])('maps the power state %j to low-power mode %s', async (powerState, expected) => {
  jest.mocked(getPowerState).mockResolvedValue(powerState);

  expect(await device.isLowPowerMode()).toBe(expected);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('maps the theme mode %s to the colour scheme %s', (mode, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  device.setThemeMode(mode);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('disables auto-lock', () => {
  device.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('enables auto-lock', () => {
  device.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('triggers a light haptic impact', () => {
  device.triggerHaptic();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
});

test('copies text to the clipboard', () => {
  device.copyText('Hej');

  expect(Clipboard.setString).toHaveBeenCalledWith('Hej');
});

test('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'dismissedAction'});

  await device.shareText('Hej');

  expect(share).toHaveBeenCalledWith({message: 'Hej'});
});
