import {flushPromises, startTestChat} from '../../../test/startTestChat';
import {createTestServices} from '../../../test/testServices';
import {selectDraft} from '../selectors/chatSelectors';
import {editChanged} from '../slices/composerSlice';
import {openChat} from './chatThunks';
import {continueReply, regenerateReply, rewriteText, sendEdit} from './replyThunks';

jest.useFakeTimers();

const EXCHANGE = {messages: ['Skriv et digt', 'Havet']};

async function readContents(chat) {
  return (await chat.readMessages()).map(message => message.content);
}

describe('Regenerate', () => {
  test('replaces the last reply', async () => {
    const {chat, engine, store} = await startTestChat({conversation: EXCHANGE});
    engine.queueReply('Skoven');

    await store.dispatch(regenerateReply());

    expect(await readContents(chat)).toEqual(['Skriv et digt', 'Skoven']);
  });

  test('leaves the previous reply out of the prompt', async () => {
    const {engine, store} = await startTestChat({conversation: EXCHANGE});

    await store.dispatch(regenerateReply());

    expect(engine.completions[0].prompt.messages.slice(1)).toEqual([
      {role: 'user', content: 'Skriv et digt'},
    ]);
  });

  test('keeps the previous reply when it fails', async () => {
    const {chat, engine, store} = await startTestChat({conversation: EXCHANGE});
    engine.failNextCompletion('generationFailed', 'Sko');

    await store.dispatch(regenerateReply());

    expect(await readContents(chat)).toEqual(EXCHANGE.messages);
  });

  test('keeps the previous reply when it is stopped before its first token', async () => {
    const {chat, engine, store} = await startTestChat({conversation: EXCHANGE});
    engine.options.isManual = true;
    store.dispatch(regenerateReply());
    await engine.waitForCompletion();

    await chat.stopGeneration();

    expect(await readContents(chat)).toEqual(EXCHANGE.messages);
  });

  test('reports promptTooLarge when the question no longer fits', async () => {
    const {store} = await startTestChat({
      conversation: {messages: ['1'.repeat(400), 'Ja']},
      settings: {contextSize: 512},
    });

    await store.dispatch(regenerateReply());

    expect(store.getState().composer.notices.chat).toEqual({kind: 'promptTooLarge'});
  });
});

describe('Continue', () => {
  test('a reply records that it reached the reply length', async () => {
    const {chat, engine} = await startTestChat({settings: {maxNewTokens: 64}});
    engine.queueReply('1'.repeat(100));

    await chat.sendText('Count');

    expect((await chat.readMessages())[1].reachedLengthLimit).toBe(true);
  });

  test('extends the same message', async () => {
    const {chat, engine, store} = await startTestChat({
      conversation: {messages: ['Skriv et digt', {content: 'Havet', status: 'stopped'}]},
    });
    engine.queueReply(' ånder');

    await store.dispatch(continueReply());

    expect((await chat.readMessages())[1]).toMatchObject({
      id: 'chat-1',
      content: 'Havet ånder',
      status: 'done',
    });
  });

  test('passes the text so far as the reply prefix', async () => {
    const {engine, store} = await startTestChat({conversation: EXCHANGE});

    await store.dispatch(continueReply());

    expect(engine.completions[0].prompt.replyPrefix).toBe('Havet');
  });

  test('uses the rest of the context after a reply that filled half of it', async () => {
    const {chat, engine, store} = await startTestChat({settings: {contextSize: 1024}});
    engine.queueReply('1'.repeat(600), '2'.repeat(400));
    await chat.sendText('Count');

    await store.dispatch(continueReply());

    expect((await readContents(chat))[1]).toHaveLength(512 + 400);
  });

  test('reports promptTooLarge when the reply fills the context', async () => {
    const {store} = await startTestChat({
      conversation: {messages: ['Count', '1'.repeat(500)]},
      settings: {contextSize: 512},
    });

    await store.dispatch(continueReply());

    expect(store.getState().composer.notices.chat).toEqual({kind: 'promptTooLarge'});
  });
});

describe('Edit', () => {
  function submitEdit(store, text, messageId = 'chat-0') {
    store.dispatch(editChanged({conversationId: 'chat', edit: {messageId, text}}));
    return store.dispatch(sendEdit('chat'));
  }

  async function submitEditDuringLoad(text) {
    const services = createTestServices();
    const resumeLoad = services.engine.holdNextLoad();
    const app = await startTestChat({services, conversation: EXCHANGE});
    submitEdit(app.store, text);
    await flushPromises();
    return {...app, resumeLoad};
  }

  test('changes nothing when it is stopped while the model loads', async () => {
    const {chat} = await submitEditDuringLoad('Skriv en tale');

    await chat.stopGeneration();

    expect(await readContents(chat)).toEqual(EXCHANGE.messages);
  });

  test('keeps the text that is typed while the model loads', async () => {
    const {store, resumeLoad} = await submitEditDuringLoad('Skriv en tale');
    const edit = {messageId: 'chat-0', text: 'Skriv en tale til Anna'};
    store.dispatch(editChanged({conversationId: 'chat', edit}));

    resumeLoad();
    await flushPromises();

    expect(store.getState().composer.edits.chat).toEqual(edit);
  });

  test('replaces the last message and its reply', async () => {
    const {chat, engine, store} = await startTestChat({conversation: EXCHANGE});
    engine.queueReply('Kære alle');

    await submitEdit(store, 'Skriv en tale');

    expect(await readContents(chat)).toEqual(['Skriv en tale', 'Kære alle']);
  });

  test('is sent from a chat that is open at an old message', async () => {
    const {chat, store} = await startTestChat({conversation: {messages: Array(100).fill('Hej')}});
    await store.dispatch(openChat({conversationId: 'chat', messageId: 'chat-0'}));

    await submitEdit(store, 'Skriv en tale', 'chat-98');

    expect((await readContents(chat))[98]).toBe('Skriv en tale');
  });

  test('changes nothing when the new text cannot fit', async () => {
    const {chat, store} = await startTestChat({
      conversation: EXCHANGE,
      settings: {contextSize: 512},
    });

    await submitEdit(store, '1'.repeat(400));

    expect(await readContents(chat)).toEqual(EXCHANGE.messages);
  });
});

describe('Rewrite', () => {
  test("sends an instruction in the text's language without the history", async () => {
    const {chat, engine} = await startTestChat({conversation: {messages: ['Hello', 'Hi']}});

    await chat.sendText('Jeg har ligget nøglen', 'translate');

    expect(engine.completions[0].prompt.messages.slice(1)).toEqual([
      {role: 'user', content: 'Oversæt denne tekst til engelsk.\n\nJeg har ligget nøglen'},
    ]);
  });

  test('corrects at temperature 0 without a repeat penalty', async () => {
    const {chat, engine} = await startTestChat();

    await chat.sendText('Jeg har ligget nøglen', 'correct');

    expect(engine.completions[0].sampling).toMatchObject({temperature: 0, repeatPenalty: 1});
  });

  test('is not cut short by the reply length setting', async () => {
    const {chat, engine} = await startTestChat({settings: {maxNewTokens: 64}});
    engine.queueReply('2'.repeat(1100));

    await chat.sendText('1'.repeat(1000), 'correct');

    expect((await readContents(chat))[1]).toHaveLength(1100);
  });

  test('refuses a text that fits only without its result, and names a length', async () => {
    const {chat, store} = await startTestChat();

    await chat.sendText('1'.repeat(3000), 'correct');

    expect(store.getState().composer.notices.chat).toEqual({
      kind: 'rewriteTooLarge',
      maxLength: 1770,
    });
  });

  test('of an existing message leaves the draft unchanged', async () => {
    const {chat, store} = await startTestChat({conversation: EXCHANGE});
    chat.enterText('Kære Anna');

    await store.dispatch(rewriteText({text: 'Havet', rewriteAction: 'shorten'}));

    expect(selectDraft(store.getState(), 'chat')).toEqual({text: 'Kære Anna', rewriteAction: null});
  });
});
