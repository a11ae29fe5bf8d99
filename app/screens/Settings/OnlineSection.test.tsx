import {act, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../../test/renderApp';
import {connectDatabase} from '../../../test/seedData';
import {createTestServices} from '../../../test/testServices';
import {insertActivityEntry} from '../../database/networkActivityRepository';
import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';

const standIn = setUpStandIn();

async function renderSettings({key = null, addresses, entry, ...settings} = {}) {
  const services = {...createTestServices(), addresses: {...standIn.addresses, ...addresses}};
  services.searchKeyStore.key = key;
  if (entry) {
    await insertActivityEntry(await connectDatabase(services.sqlDriver), entry);
  }
  return renderApp({services, settings, routes: [{name: 'Settings'}]});
}

describe('switches', () => {
  test('are all off by default', async () => {
    await renderSettings();

    for (const name of ['Model discovery', 'Web search', 'Crash reporting']) {
      expect(screen.getByRole('switch', {name})).not.toBeChecked();
    }
  });

  test('send nothing when they are turned on', async () => {
    const {user} = await renderSettings();

    for (const name of ['Model discovery', 'Web search', 'Crash reporting']) {
      await user.press(screen.getByRole('switch', {name}));
      await screen.findByRole('switch', {name, checked: true});
    }

    expect(await standIn.listRequests()).toEqual([]);
  });

  test('are replaced by an explanation when the build has no address', async () => {
    await renderSettings({addresses: {catalogUrl: null, hubUrl: null}});

    expect(screen.getByText(/has no model hub or catalog/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', {name: 'Model discovery'})).toBeNull();
  });

  test('explain that an enabled feature is offline', async () => {
    const {connectivity} = await renderSettings({searchEnabled: true});

    await act(async () => connectivity.setConnected(false));

    expect(screen.getByText(/Replies are written without search/)).toBeOnTheScreen();
  });
});

describe('search key', () => {
  test('is stored without the whitespace around it', async () => {
    const {user, searchKeyStore} = await renderSettings({searchEnabled: true});

    await user.paste(screen.getByLabelText('Search key'), '  my-key\n');

    expect(await screen.findByRole('button', {name: 'Remove search key'})).toBeOnTheScreen();
    expect(searchKeyStore.key).toBe('my-key');
  });

  test.each(['Save search key', 'Back'])('is stored by the %s button', async name => {
    const {user, searchKeyStore} = await renderSettings({searchEnabled: true});
    await user.type(screen.getByLabelText('Search key'), 'my-key', {skipBlur: true});

    await user.press(screen.getByRole('button', {name}));

    await waitFor(() => expect(searchKeyStore.key).toBe('my-key'));
  });

  test('is masked while it is typed', async () => {
    await renderSettings({searchEnabled: true});

    expect(screen.getByLabelText('Search key')).toHaveProp('secureTextEntry', true);
  });

  test('is refused with the cause when it holds spaces', async () => {
    const {user} = await renderSettings({searchEnabled: true});

    await user.paste(screen.getByLabelText('Search key'), 'my key');

    expect(await screen.findByText(/does not look like a search key/)).toBeOnTheScreen();
  });

  test('can be removed while web search is off', async () => {
    const {user, searchKeyStore} = await renderSettings({key: 'my-key'});

    await user.press(await screen.findByRole('button', {name: 'Remove search key'}));

    await waitFor(() => expect(screen.queryByLabelText('Search key')).toBeNull());
    expect(searchKeyStore.key).toBeNull();
  });
});

describe('network activity', () => {
  const entry = {feature: 'search', host: 'search.example', startedAt: +new Date(2026, 2, 4, 9, 5)};

  async function openActivity(options) {
    const app = await renderSettings(options);
    await app.user.press(screen.getByRole('button', {name: 'Network activity'}));
    return app;
  }

  test('says that nothing has left the phone', async () => {
    await openActivity();

    expect(await screen.findByText('Nothing has left this phone')).toBeOnTheScreen();
  });

  test('shows the time, feature, kind of data and host of an entry', async () => {
    await openActivity({entry});

    for (const text of [/March 2026/, '09:05', 'Web search', /^One message/, 'search.example']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('does not claim that nothing ever left after it is cleared', async () => {
    const {user} = await openActivity({entry});

    await user.press(await screen.findByRole('button', {name: 'Clear the list'}));

    expect(await screen.findByText(/^Nothing has left this phone since/)).toBeOnTheScreen();
  });
});
