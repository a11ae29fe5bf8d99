import {screen} from '@testing-library/react-native';
import {renderApp, restartApp} from '../../../test/renderApp';
import {createTestServices} from '../../../test/testServices';

test('warns about mistakes on first launch', async () => {
  await renderApp({isFirstLaunch: true});

  expect(screen.getByText('It can make mistakes')).toBeOnTheScreen();
});

test('follows the language of the phone', async () => {
  const services = createTestServices();
  services.device.language = 'da';

  await renderApp({services, isFirstLaunch: true});

  expect(screen.getByRole('heading', {name: 'Velkommen til Passiar'})).toBeOnTheScreen();
});

test('leads to the conversation list', async () => {
  const {user} = await renderApp({isFirstLaunch: true});

  await user.press(screen.getByRole('button', {name: 'Get started'}));

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test('does not appear again after a restart', async () => {
  const {user, services} = await renderApp({isFirstLaunch: true});
  await user.press(screen.getByRole('button', {name: 'Get started'}));

  await restartApp(services);

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});
