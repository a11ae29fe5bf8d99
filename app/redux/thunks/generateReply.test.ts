import {STAND_IN_SEARCH_KEY, SEARCH_PATH} from '../../../dev/standIn/addresses';
import {createHistory} from '../../../test/sampleText';
import {setUpStandIn} from '../../../dev/standIn/setUpStandIn';
import {flushPromises, startTestChat} from '../../../test/startTestChat';
import {createTestServices} from '../../../test/testServices';
import {searchToggled} from '../slices/chatSlice';

const QUESTION = 'Hvornår går færgen til Bornholm?';
const standIn = setUpStandIn();

async function startChatWithSearch(options = {}) {
  const services = {...createTestServices(), addresses: standIn.addresses};
  services.searchKeyStore.key = STAND_IN_SEARCH_KEY;
  const app = await startTestChat({
    ...options,
    services,
    settings: {searchEnabled: true, ...options.settings},
  });
  app.store.dispatch(searchToggled());
  return app;
}

function respondWithSnippets(snippets) {
  const results = snippets.map((description, index) => ({
    title: 'Ferry',
    url: `https://example.com/${index}`,
    description,
  }));
  return standIn.addFault({
    path: SEARCH_PATH,
    type: 'respond',
    statusCode: 200,
    body: {web: {results}},
  });
}

test('stores the search results as the sources of the reply', async () => {
  const {chat} = await startChatWithSearch();

  await chat.sendText(QUESTION);

  expect((await chat.readMessages())[1]).toMatchObject({usedSearch: true, sources: [{}, {}, {}]});
});

test('leaves out the results that exceed the token budget', async () => {
  const {chat} = await startChatWithSearch({settings: {contextSize: 512}});
  await respondWithSnippets(['1'.repeat(100), '2'.repeat(100), '3'.repeat(100)]);

  await chat.sendText(QUESTION);

  expect((await chat.readMessages())[1].sources).toHaveLength(1);
});

test('English results leave the reply and summary instructions in Danish', async () => {
  const {chat, engine} = await startChatWithSearch({
    conversation: {language: 'da', messages: createHistory(6, 40)},
  });
  await respondWithSnippets(['The ferry is the fastest way to the island and it is cheap.']);

  await chat.sendText(QUESTION);
  await chat.generateSummary();

  expect(engine.completions.map(({prompt}) => prompt.messages.at(-1).content)).toEqual([
    expect.stringMatching(/Søgeresultater fra nettet[^]*The ferry/),
    expect.stringMatching(/^Opsummer/),
  ]);
});

test('sends no query while the chat toggle is off', async () => {
  const {chat, store} = await startChatWithSearch();
  store.dispatch(searchToggled());

  await chat.sendText(QUESTION);

  expect(await standIn.listRequests()).toEqual([]);
});

test('sends no query for a rewrite', async () => {
  const {chat} = await startChatWithSearch();

  await chat.sendText(QUESTION, 'correct');

  expect(await standIn.listRequests()).toEqual([]);
});

test('Stop during a search stores a stopped reply and starts no completion', async () => {
  const {chat, engine} = await startChatWithSearch();
  await standIn.addFault({path: SEARCH_PATH, type: 'hang'});
  chat.sendText(QUESTION);
  await flushPromises();

  await chat.stopGeneration();

  expect((await chat.readMessages())[1].status).toBe('stopped');
  expect(engine.completions).toEqual([]);
});
