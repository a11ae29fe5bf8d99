import {screen} from '@testing-library/react-native';
import {DEMO_MANIFEST} from '../../../test/fakes/fakeBundledModel';
import {renderApp} from '../../../test/renderApp';
import {createTestServices} from '../../../test/testServices';

const ROUTES = [{name: 'About'}];

test.each([
  ['the version', 'Version 1.0.0'],
  ['where the chats are stored', 'Stored only on this phone'],
  ['the name of the model', 'Demo model'],
  ['the licence of the model', 'Licence: apache-2.0'],
  ['the warning about mistakes', 'It can make mistakes'],
  ['that GPU use is unknown before a load', 'Shown once a chat has loaded the model.'],
])('shows %s', async (_, expectedText) => {
  await renderApp({routes: ROUTES});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says so when the model file names no licence', async () => {
  const services = createTestServices();
  services.bundledModel.manifest = {
    ...DEMO_MANIFEST,
    metadata: {...DEMO_MANIFEST.metadata, licence: null},
  };

  await renderApp({routes: ROUTES, services});

  expect(screen.getByText('Its file names no licence.')).toBeOnTheScreen();
});

test('leads to the text of an open-source licence', async () => {
  const {user} = await renderApp({routes: ROUTES});
  await user.press(screen.getByRole('button', {name: 'Open-source licences'}));

  await user.press(await screen.findByRole('button', {name: 'llama.cpp'}));

  expect(await screen.findByText(/The ggml authors/)).toBeOnTheScreen();
});
