import {act, screen, waitFor} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {SEARCH_PATH, STAND_IN_SEARCH_KEY} from '../../../../dev/standIn/addresses';
import {setUpStandIn} from '../../../../dev/standIn/setUpStandIn';
import {DEMO_MANIFEST} from '../../../../test/fakes/fakeBundledModel';
import {IMPORTED_MODEL} from '../../../../test/modelSeeds';
import {chooseChatAction, pressButton, renderChat, sendMessage} from '../../../../test/renderChat';
import {createHistory} from '../../../../test/sampleText';
import {createTestContext, createTestServices} from '../../../../test/testServices';
import {writeLoadMarker} from '../../../database/loadMarkerRepository';
import {upsertModel} from '../../../database/modelRepository';
import {BUNDLED_MODEL_ID, createBundledModel} from '../../../domain/model';
import {InsufficientStorageError} from '../../../services/bundledModel';

const CHAT = {messages: ['Question', 'Stored reply']};
const REPLY = 'This is a scripted reply.';
const standIn = setUpStandIn();

function renderWithFailedLoad(errorCode, options) {
  const services = createTestServices();
  services.engine.failNextLoad(errorCode);
  return renderChat({services, ...options});
}

async function renderWithHeldLoad(options) {
  const services = createTestServices();
  const resumeLoad = services.engine.holdNextLoad();
  return {...(await renderChat({services, ...options})), resumeLoad};
}

function renderWithCopy(copyFile) {
  const services = createTestServices();
  services.bundledModel.copyFile = copyFile;
  return renderChat({services});
}

async function seedTwoModels() {
  const context = await createTestContext({});
  await upsertModel(context.database, createBundledModel(DEMO_MANIFEST, true));
  await upsertModel(context.database, IMPORTED_MODEL);
  return context;
}

describe('waiting', () => {
  test('shows a message that is sent during the load as pending', async () => {
    const {user} = await renderWithHeldLoad();

    await sendMessage(user, 'Hej');

    expect(await screen.findByText('Loading the model, 0%')).toBeOnTheScreen();
    expect(screen.getByLabelText('You: Hej')).toBeOnTheScreen();
  });

  test('shows the stored token count until the model has loaded', async () => {
    await renderWithHeldLoad({chat: {...CHAT, tokenCount: 1200}});

    expect(await screen.findByText('1,200 / 3,584 tokens')).toBeOnTheScreen();
  });

  test('says that the model is being copied', async () => {
    await renderWithCopy(() => new Promise(() => {}));

    expect(await screen.findByText('Setting up the model')).toBeOnTheScreen();
  });

  test('says that the chat is being read until the first token', async () => {
    const {engine, user} = await renderChat();
    engine.options.isManual = true;

    await sendMessage(user, 'Hej');

    expect(await screen.findByText('Reading the chat…')).toBeOnTheScreen();
  });
});

describe('load failures', () => {
  test('Retry loads the model again', async () => {
    const {user} = await renderWithFailedLoad('loadFailed');

    await pressButton(user, 'Retry');

    expect(await screen.findByText(/^[1-9]\d* \/ 3,584 tokens/)).toBeOnTheScreen();
  });

  test('Open Models opens the Models screen', async () => {
    const {user} = await renderWithFailedLoad('loadFailed');

    await pressButton(user, 'Open Models');

    expect(await screen.findByRole('heading', {name: 'Models'})).toBeOnTheScreen();
  });

  test('keeps the history readable', async () => {
    await renderWithFailedLoad('loadFailed', {chat: CHAT});

    expect(await screen.findByText('The model could not be loaded')).toBeOnTheScreen();
    expect(screen.getByText('Stored reply')).toBeOnTheScreen();
  });

  test('returns a pending first message to the input', async () => {
    const {engine, resumeLoad, user} = await renderWithHeldLoad();
    await sendMessage(user, 'Hej');
    engine.options.maxContextSize = 512;

    await act(async () => resumeLoad());

    await screen.findByRole('heading', {name: 'Not enough memory'});
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hej');
  });

  test('loads a smaller context with one tap after running out of memory', async () => {
    const {engine, user} = await renderWithFailedLoad('outOfMemory');

    await pressButton(user, 'Use 2,048 tokens');

    await waitFor(() => expect(engine.loadedParameters).toMatchObject({contextSize: 2048}));
  });

  test('offers no smaller context at the smallest one', async () => {
    await renderWithFailedLoad('outOfMemory', {settings: {contextSize: 512}});

    expect(await screen.findByText(/already at its smallest/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Use/})).not.toBeOnTheScreen();
  });

  test('names the free space that the copy needs', async () => {
    await renderWithCopy(() => Promise.reject(new InsufficientStorageError(1.4e9, 0)));

    expect(await screen.findByText(/takes 1.4\sGB of free space/)).toBeOnTheScreen();
  });

  test('says that no model is installed', async () => {
    const services = createTestServices();
    services.bundledModel.manifest = null;

    await renderChat({services});

    expect(screen.getByText('No model is installed')).toBeOnTheScreen();
  });

  test("offers the active model when the chat's own fails", async () => {
    const {services} = await seedTwoModels();
    services.engine.failNextLoad();
    const {user} = await renderChat({services, chat: {...CHAT, modelId: IMPORTED_MODEL.id}});

    await pressButton(user, 'Use Demo model');

    expect(await screen.findByText('Demo model · On this phone')).toBeOnTheScreen();
  });
});

describe('model notices', () => {
  test('the menu switches a chat to the active model', async () => {
    const {services} = await seedTwoModels();
    const {user} = await renderChat({services, chat: {...CHAT, modelId: IMPORTED_MODEL.id}});

    await chooseChatAction(user, 'Use Demo model');

    expect(await screen.findByText('Demo model · On this phone')).toBeOnTheScreen();
  });

  test('names the model that replaces a deleted one', async () => {
    await renderChat({chat: {...CHAT, modelId: 'deleted', modelName: 'Old model'}});

    expect(await screen.findByText('Old model is no longer installed')).toBeOnTheScreen();
    expect(screen.getByText('This chat now uses Demo model.')).toBeOnTheScreen();
  });

  test('names the halved context after a memory warning', async () => {
    const {memory} = await renderChat();

    await act(async () => memory.emitWarning());

    expect(await screen.findByText(/^The context is 2,048 tokens/)).toBeOnTheScreen();
  });

  test('tries the GPU again after a load that ended the process', async () => {
    const {services, database, engine} = await seedTwoModels();
    await writeLoadMarker(database, {
      modelId: BUNDLED_MODEL_ID,
      pendingContextSize: 4096,
      fallbackContextSize: null,
    });
    const {user} = await renderChat({services});

    await pressButton(user, 'Try the GPU again');

    await waitFor(() =>
      expect(engine.loadedParameters).toMatchObject({allowGpu: true, contextSize: 4096}),
    );
  });
});

describe('context notices', () => {
  const settings = {contextSize: 512};

  test('keeps an oversized message in the input, with the length that fits', async () => {
    const {user} = await renderChat({settings});
    const text = 'hav '.repeat(500);

    await sendMessage(user, text);

    expect(await screen.findByText(/^Shorten it to about \d+ characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message').props.value).toBe(text);
  });

  test('marks where the context starts after an overflow', async () => {
    await renderChat({settings, chat: {messages: createHistory(10, 20)}});

    expect(await screen.findByText('Older turns are beyond the context.')).toBeOnTheScreen();
    expect(screen.getByText('The model reads from here')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Summarise'})).toBeOnTheScreen();
  });

  test('says that an oversized summary is left out', async () => {
    const summary = {content: 'hav '.repeat(500), messageCount: 2};

    await renderChat({settings, chat: {messages: createHistory(4, 2), summary}});

    expect(await screen.findByText('The summary does not fit the context')).toBeOnTheScreen();
  });

  test('the notice of a failed Regenerate can be dismissed', async () => {
    const {engine, user} = await renderChat({chat: CHAT});
    engine.failNextCompletion();
    await pressButton(user, 'Regenerate');
    await screen.findByText('The new reply failed');

    await pressButton(user, 'Dismiss');

    expect(screen.queryByText('The new reply failed')).not.toBeOnTheScreen();
  });
});

describe('with the keyboard open', () => {
  const settings = {contextSize: 512};
  const selectClosedKeyboard = useKeyboardState.getMockImplementation();
  beforeEach(() => {
    useKeyboardState.mockImplementation(select => select({isVisible: true}));
  });
  afterEach(() => {
    useKeyboardState.mockImplementation(selectClosedKeyboard);
  });

  test('hides a lasting banner', async () => {
    await renderChat({settings, chat: {messages: createHistory(10, 20)}});

    await screen.findByText('The model reads from here');
    expect(screen.queryByText('Older turns are beyond the context.')).not.toBeOnTheScreen();
  });

  test('still reports a memory warning', async () => {
    const {memory} = await renderChat();

    await act(async () => memory.emitWarning());

    expect(await screen.findByText('The phone is low on memory')).toBeOnTheScreen();
  });
});

describe('web search', () => {
  function renderWithSearch(key = STAND_IN_SEARCH_KEY) {
    const services = {...createTestServices(), addresses: standIn.addresses};
    services.searchKeyStore.key = key;
    return renderChat({services, settings: {searchEnabled: true}});
  }

  async function sendWithSearch(user) {
    await user.press(await screen.findByRole('switch', {name: 'Web search', checked: false}));
    await sendMessage(user, 'When is the ferry?');
  }

  test('has no toggle without a key', async () => {
    await renderWithSearch(null);

    expect(screen.queryByRole('switch', {name: 'Web search'})).not.toBeOnTheScreen();
  });

  test('replies without a connection, and says so', async () => {
    const {connectivity, user} = await renderWithSearch();
    await act(async () => connectivity.setConnected(false));

    await sendWithSearch(user);

    expect(await screen.findByText(REPLY)).toBeOnTheScreen();
    expect(screen.getByText('No connection for web search')).toBeOnTheScreen();
  });

  test('lists the addresses of the sources as text', async () => {
    const {user} = await renderWithSearch();
    await sendWithSearch(user);

    await pressButton(user, '3 sources');

    expect(screen.getAllByText(/^https:/)).toHaveLength(3);
  });

  test.each([
    [401, 'Search key rejected'],
    [429, 'Search limit reached'],
    [500, 'The search did not work'],
    [200, 'The search found nothing'],
  ])(
    'replies after an empty response with status %i, and shows "%s"',
    async (statusCode, title) => {
      await standIn.addFault({path: SEARCH_PATH, type: 'respond', statusCode, body: {}});
      const {user} = await renderWithSearch();

      await sendWithSearch(user);

      expect(await screen.findByText(REPLY)).toBeOnTheScreen();
      expect(screen.getByText(title)).toBeOnTheScreen();
    },
  );
});
