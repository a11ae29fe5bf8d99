import {act, screen} from '@testing-library/react-native';
import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';
import {IMPORTED_MODEL} from '../../../test/modelSeeds';
import {createDiscoveryServices} from '../../../test/modelStore';
import {renderApp} from '../../../test/renderApp';
import {createTestContext} from '../../../test/testServices';
import {upsertModel} from '../../database/modelRepository';

const standIn = setUpStandIn();

async function renderInstalledModels() {
  const {services, database} = await createTestContext({});
  await upsertModel(database, IMPORTED_MODEL);
  return renderApp({services, routes: [{name: 'Models'}]});
}

async function renderDiscoverTab() {
  const services = await createDiscoveryServices(standIn);
  const app = await renderApp({
    services,
    routes: [{name: 'Models'}],
    settings: {discoveryEnabled: true},
  });
  await app.user.press(screen.getByRole('tab', {name: 'Discover'}));
  return app;
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', {name}));
}

/** Also waits for the frame in which FlashList finishes its first render. */
async function findDiscoveredModel(name) {
  const row = await screen.findByRole('button', {name});
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
  return row;
}

test('sets a model active from the list', async () => {
  const {user} = await renderInstalledModels();

  await pressButton(user, 'Set active: Demo model 6-bit');

  expect(await screen.findByRole('button', {name: /^Demo model 6-bit, Active/})).toBeOnTheScreen();
});

test('returns to the list with less storage in use after a deletion', async () => {
  const {user} = await renderInstalledModels();
  await pressButton(user, /^Demo model 6-bit,/);
  await pressButton(user, 'Delete');

  await pressButton(user, 'Delete');

  expect(await screen.findByText('Models use 1.2 GB')).toBeOnTheScreen();
});

test('shows why a file was not imported', async () => {
  const {user, documentPicker} = await renderInstalledModels();
  documentPicker.nextDocument = {fileName: 'notes.pdf', bytes: new Uint8Array(64)};

  await pressButton(user, 'Import a GGUF file');

  expect(await screen.findByText('The file is not a GGUF model.')).toBeOnTheScreen();
});

test('explains that a build without addresses has no discovery', async () => {
  const {user} = await renderInstalledModels();

  await user.press(screen.getByRole('tab', {name: 'Discover'}));

  expect(screen.getByText('Discovery is unavailable')).toBeOnTheScreen();
});

test('replaces the discovered models with an explanation when offline', async () => {
  const {connectivity} = await renderDiscoverTab();
  await findDiscoveredModel(/^Demo model 8-bit,/);

  await act(async () => connectivity.setConnected(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('lists the models on Retry after both sources failed', async () => {
  await standIn.addFault({path: '/', type: 'respond', statusCode: 500, count: 2});
  const {user} = await renderDiscoverTab();

  await pressButton(user, 'Retry');

  expect(await findDiscoveredModel(/^Demo model 8-bit,.*Fits this phone$/)).toBeOnTheScreen();
});

test('says how much space a download lacks', async () => {
  const {user, fileSystem} = await renderDiscoverTab();
  await pressButton(user, /^Demo model 8-bit,/);
  fileSystem.freeBytes = 100e6;

  await pressButton(user, 'Download');

  expect(await screen.findByText(/^Free up 124 MB/)).toBeOnTheScreen();
});

test('downloads a model using only roles and labels', async () => {
  const {user} = await renderDiscoverTab();
  await pressButton(user, /^demo-model-q2_k,/);

  await pressButton(user, 'Download');

  expect(await screen.findByRole('button', {name: 'Set active'})).toBeOnTheScreen();
});

test('offers the download again after it is cancelled', async () => {
  await standIn.addFault({path: '/storage/', type: 'hang'});
  const {user} = await renderDiscoverTab();
  await pressButton(user, /^demo-model-q2_k,/);
  await pressButton(user, 'Download');
  await pressButton(user, 'Cancel');

  await pressButton(user, 'Discard');

  expect(await screen.findByRole('button', {name: 'Download'})).toBeOnTheScreen();
});
