import {ChatDriver} from '../../../test/chatDriver';
import {
  flushPromises,
  restartTestChat,
  startStreamingReply,
  startTestChat,
} from '../../../test/startTestChat';
import {createTestServices} from '../../../test/testServices';
import {selectDraft, selectVisibleMessages} from '../selectors/chatSelectors';
import {chatClosed} from '../slices/chatSlice';
import {deleteConversation, getNewConversationId} from './conversationThunks';
import {changeSettings} from './settingsThunks';

jest.useFakeTimers();

function getDraftText({store}) {
  return selectDraft(store.getState(), 'chat').text;
}

async function sendDuringLoad(text, services = createTestServices()) {
  const resumeLoad = services.engine.holdNextLoad();
  const app = await startTestChat({services});
  const sending = app.chat.sendText(text);
  await flushPromises();
  const finishLoad = () => {
    resumeLoad();
    return sending;
  };
  return {...app, finishLoad};
}

async function openOtherChat({store, sqlDriver}) {
  const otherChat = new ChatDriver(store, sqlDriver, 'other');
  await otherChat.open();
  return otherChat;
}

describe('sending', () => {
  test('stores the message and its reply', async () => {
    const {chat, engine} = await startTestChat();
    engine.queueReply('blåbærgrød 🇩🇰');

    await chat.sendText(' Hej ');

    expect(await chat.readMessages()).toMatchObject([
      {role: 'user', content: 'Hej'},
      {role: 'assistant', content: 'blåbærgrød 🇩🇰', status: 'done'},
    ]);
  });

  test('instructs the model in the language of the first message', async () => {
    const {chat, engine} = await startTestChat();

    await chat.sendText('Skriv et digt om havet');

    expect(engine.completions[0].prompt.messages[0].content).toMatch(/^Du er Passiar/);
  });

  test('a prompt holds nothing from another chat', async () => {
    const app = await startTestChat();
    await app.chat.sendText('xylofon-7341');
    const otherChat = await openOtherChat(app);

    await otherChat.sendText('Hello');

    expect(JSON.stringify(app.engine.completions[1])).not.toContain('xylofon');
  });

  test('is blocked while another chat generates', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet']);
    const otherChat = await openOtherChat(app);

    await otherChat.sendText('Hello');

    expect(selectDraft(app.store.getState(), 'other').text).toBe('Hello');
  });

  test('a reply continues while another chat is open', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet']);
    await openOtherChat(app);

    await app.engine.emitTokens([' ånder']);
    await app.engine.finishCompletion();
    await flushPromises();

    expect((await app.chat.readMessages())[1]).toMatchObject({
      content: 'Havet ånder',
      status: 'done',
    });
  });

  test('a settings change does not disturb a running reply', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet']);

    await app.store.dispatch(changeSettings({contextSize: 1024}));
    await app.engine.finishCompletion();
    await flushPromises();

    expect((await app.chat.readMessages())[1].status).toBe('done');
  });

  test('a message that cannot fit stays in the draft and is not stored', async () => {
    const app = await startTestChat({settings: {contextSize: 512}});

    await app.chat.sendText('1'.repeat(400));

    expect(getDraftText(app)).toHaveLength(400);
    expect(await app.chat.readMessages()).toEqual([]);
  });

  test('the length that a refusal names is accepted', async () => {
    const {chat, store} = await startTestChat({settings: {contextSize: 512}});
    await chat.sendText('1'.repeat(400));

    await chat.sendText('1'.repeat(store.getState().composer.notices.chat.maxLength));

    expect(await chat.readMessages()).toHaveLength(2);
  });

  test('keeps the screen awake only while the reply runs', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet']);
    const wasKeptAwake = app.device.isKeptAwake;

    await app.chat.stopGeneration();

    expect([wasKeptAwake, app.device.isKeptAwake]).toEqual([true, false]);
  });
});

describe('while the model loads', () => {
  test('a message is answered when the model is ready', async () => {
    const {chat, finishLoad} = await sendDuringLoad('Hej');

    await finishLoad();

    expect((await chat.readMessages())[1].status).toBe('done');
  });

  test('a message is the draft after a restart', async () => {
    const {services} = await sendDuringLoad('Hej');

    expect(getDraftText(await restartTestChat(services))).toBe('Hej');
  });

  test('a failed load puts the message before the text typed since', async () => {
    const app = await sendDuringLoad('Hej');
    app.chat.enterText('igen');
    app.engine.failNextLoad();
    app.engine.failNextLoad();

    await app.finishLoad();

    expect(getDraftText(app)).toBe('Hej\n\nigen');
  });

  test('Stop stores a stopped reply without waiting for the load', async () => {
    const {chat} = await sendDuringLoad('Hej');

    await chat.stopGeneration();

    expect(await chat.readMessages()).toMatchObject([{content: 'Hej'}, {status: 'stopped'}]);
  });

  test('Send works after Stop', async () => {
    const {chat, finishLoad} = await sendDuringLoad('Hej');
    await chat.stopGeneration();

    await Promise.all([chat.sendText('Hej igen'), finishLoad()]);

    expect((await chat.readMessages())[3].status).toBe('done');
  });
});

describe('stopping', () => {
  test('during prompt evaluation does not wait for the engine', async () => {
    const {chat, engine} = await startTestChat();
    engine.holdNextEvaluation();
    chat.sendText('Hej');
    await flushPromises();

    await chat.stopGeneration();

    expect((await chat.readMessages())[1].status).toBe('stopped');
  });

  test('a stream of 200 tokens a second appends no later token', async () => {
    const {chat, engine} = await startTestChat();
    engine.options.tokenDelayMs = 5;
    engine.queueReply('1'.repeat(400));
    chat.sendText('Hej');
    await flushPromises();
    await jest.advanceTimersByTimeAsync(500);

    await chat.stopGeneration();
    await jest.advanceTimersByTimeAsync(2000);

    expect((await chat.readMessages())[1]).toMatchObject({
      content: '1'.repeat(100),
      status: 'stopped',
    });
  });

  test('a send during the deletion of its chat does not restore the chat', async () => {
    const {chat, store} = await startTestChat({conversation: {messages: ['Hej', 'Hej']}});

    await Promise.all([store.dispatch(deleteConversation('chat')), chat.sendText('Hej igen')]);

    expect(await chat.readMessages()).toEqual([]);
  });

  test('deleting the chat mid-reply leaves no message', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet']);

    await app.store.dispatch(deleteConversation('chat')).unwrap();
    await jest.advanceTimersByTimeAsync(2000);

    expect(await app.chat.readMessages()).toEqual([]);
  });
});

describe('faults', () => {
  test('a reply that was a second old when the process ended is kept as stopped', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet', ' ånder']);
    await jest.advanceTimersByTimeAsync(1000);

    const {chat} = await restartTestChat(app.services);

    expect((await chat.readMessages())[1]).toMatchObject({
      content: 'Havet ånder',
      status: 'stopped',
    });
  });

  test('an engine failure keeps the partial reply', async () => {
    const {chat, engine} = await startTestChat();
    engine.failNextCompletion('generationFailed', 'Havet');

    await chat.sendText('Hej');

    expect((await chat.readMessages())[1]).toMatchObject({content: 'Havet', status: 'error'});
  });

  test('the model is reloaded after an engine failure', async () => {
    const {chat, engine} = await startTestChat();
    engine.failNextCompletion();
    await chat.sendText('Hej');

    await chat.sendText('Hej igen');

    expect(engine.loads).toHaveLength(2);
  });

  test('a full disk is reported and keeps the text in the draft', async () => {
    const app = await startTestChat();
    app.sqlDriver.isDiskFull = true;

    await app.chat.sendText('Hej');

    expect(app.store.getState().toast.latest.textKey).toBe('common.diskFull');
    expect(getDraftText(app)).toBe('Hej');
  });

  test('a reply that cannot be stored stays on the screen', async () => {
    const app = await startTestChat();
    await startStreamingReply(app, ['Havet', ' ånder']);
    app.sqlDriver.isDiskFull = true;

    await app.engine.finishCompletion();
    await flushPromises();

    expect(selectVisibleMessages(app.store.getState())[1].content).toBe('Havet ånder');
  });
});

describe('drafts', () => {
  test('a draft survives a restart', async () => {
    const {chat, services} = await startTestChat();
    chat.enterText('Kære Anna');
    await jest.advanceTimersByTimeAsync(300);

    expect(getDraftText(await restartTestChat(services))).toBe('Kære Anna');
  });

  test('backgrounding saves the draft at once', async () => {
    const {chat, lifecycle, services} = await startTestChat();
    chat.enterText('Kære Anna');

    lifecycle.setForeground(false);
    await flushPromises();

    expect(getDraftText(await restartTestChat(services))).toBe('Kære Anna');
  });

  test('closing the chat while its message is written leaves no draft', async () => {
    const {chat, services, sqlDriver, store} = await startTestChat();
    const executeBatch = sqlDriver.executeBatch.bind(sqlDriver);
    sqlDriver.executeBatch = statements => {
      store.dispatch(chatClosed('chat'));
      return executeBatch(statements);
    };

    await chat.sendText('Hej');

    expect(getDraftText(await restartTestChat(services))).toBe('');
  });

  test('a new chat reuses the ID of an unsent one', async () => {
    const {chat, store} = await startTestChat();
    chat.enterText('Kære Anna');
    await jest.advanceTimersByTimeAsync(300);

    expect(await store.dispatch(getNewConversationId()).unwrap()).toBe('chat');
  });
});
