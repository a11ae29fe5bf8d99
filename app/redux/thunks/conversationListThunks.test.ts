import type {ConversationSeed} from '../../../test/seedData';
import {startTestStore} from '../../../test/testServices';
import {LIST_PAGE_SIZE, loadConversationList, loadNextListPage} from './conversationListThunks';
import {pinConversation} from './conversationThunks';

/** All seeds have the same updatedAt, so that only the ID separates the pages. */
const SEEDS: ConversationSeed[] = Array.from({length: LIST_PAGE_SIZE + 5}, (_, index) => ({
  id: `chat-${99 - index}`,
  updatedAt: 1000,
  messages: ['Hej'],
}));
const SEED_IDS = SEEDS.map(seed => seed.id);

async function loadList(conversations: ConversationSeed[]) {
  const {store} = await startTestStore({conversations});
  await store.dispatch(loadConversationList());
  const getItems = () => store.getState().conversationList.items;
  return {store, getItems, getIds: () => getItems().map(item => item.id)};
}

test('reads only the first page at launch', async () => {
  const {getIds} = await loadList(SEEDS);

  expect(getIds()).toEqual(SEED_IDS.slice(0, LIST_PAGE_SIZE));
});

test('appends a page once when it is requested twice', async () => {
  const {store, getIds} = await loadList(SEEDS);

  await Promise.all([store.dispatch(loadNextListPage()), store.dispatch(loadNextListPage())]);

  expect(getIds()).toEqual(SEED_IDS);
});

test('moves a chat from an unread page to the top when it is pinned', async () => {
  const {store, getIds} = await loadList([...SEEDS, {id: 'old', updatedAt: 1, messages: ['Hej']}]);

  await store.dispatch(pinConversation({conversationId: 'old', isPinned: true}));
  await store.dispatch(loadNextListPage());

  expect(getIds()).toEqual(['old', ...SEED_IDS]);
});

test('returns an unpinned chat to its position in an unread page', async () => {
  const pinnedSeed = {id: 'old', updatedAt: 1, isPinned: true, messages: ['Hej']};
  const {store, getIds} = await loadList([pinnedSeed, ...SEEDS]);

  await store.dispatch(pinConversation({conversationId: 'old', isPinned: false}));
  await store.dispatch(loadNextListPage());

  expect(getIds()).toEqual([...SEED_IDS, 'old']);
});

test('previews the question when its reply is empty', async () => {
  const {getItems} = await loadList([{messages: ['Hej', {content: '', status: 'stopped'}]}]);

  expect(getItems()).toMatchObject([{previewMessage: {role: 'user', content: 'Hej'}}]);
});

test('lists a chat that has no messages', async () => {
  const {getItems} = await loadList([{messages: []}]);

  expect(getItems()).toMatchObject([{previewMessage: null}]);
});
