// Runs the phone entry point and every adapter. Only the native libraries are mocked.
import {render, screen, userEvent} from '@testing-library/react-native';
import {randomBytes} from 'node:crypto';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import {buildGguf} from './test/gguf/buildGguf';
import {FakeLlamaBindings} from './test/llama/fakeLlamaBindings';
import './test/native/androidModules';
import {installModelResources} from './test/native/modelResources';
import './test/native/netInfoModule';
import {installPhoneGlobals} from './test/native/phoneGlobals';

jest.mock('@dr.pogodin/react-native-fs', () => require('./test/native/reactNativeFs'));
jest.mock('@op-engineering/op-sqlite', () => require('./test/native/opSqlite'));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('llama.rn', () => jest.requireActual('llama.rn/jest/mock'));
jest.mock('react-native-device-info', () => require('./test/native/deviceInfo'));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-keychain', () => require('./test/native/keychain'));
jest.mock('react-native-localize', () => ({findBestLanguageTag: () => ({languageTag: 'en'})}));

async function installLlamaBindings() {
  await NativeModules.RNLlama.install();
  const bindings = new FakeLlamaBindings();
  const methodNames = Object.getOwnPropertyNames(FakeLlamaBindings.prototype);
  for (const name of methodNames.filter(methodName => methodName.startsWith('llama'))) {
    global[name] = bindings[name].bind(bindings);
  }
}

installPhoneGlobals();
installModelResources(Platform.OS, buildGguf());
NativeModules.RNGetRandomValues = {
  getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
};
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('./index');

beforeAll(installLlamaBindings);

test('registers the component that MainActivity and SceneDelegate start', () => {
  expect(AppRegistry.getAppKeys()).toContain('Passiar');
});

test('answers the first message of a fresh install without a network request', async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  const user = userEvent.setup();
  render(<Root />);
  await user.press(await screen.findByRole('button', {name: 'Get started'}));
  await user.press(await screen.findByRole('button', {name: 'New chat'}));
  await user.paste(await screen.findByLabelText('Message'), 'Skriv et digt om havet');

  await user.press(screen.getByRole('button', {name: 'Send'}));

  expect(await screen.findByText('Hej med dig')).toBeOnTheScreen();
  expect(NativeModules.Networking.sendRequest).not.toHaveBeenCalled();
});
