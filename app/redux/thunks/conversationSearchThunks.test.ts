import {waitFor} from '@testing-library/react-native';
import {startTestStore} from '../../../test/testServices';
import {listStaleBlocks} from '../../database/searchIndexRepository';
import {updateOutdatedSearchIndex, updateSearchIndex} from './conversationSearchThunks';

test('indexes a long history after launch', async () => {
  const {database} = await startTestStore({conversations: [{messages: Array(600).fill('Hej')}]});

  await waitFor(async () => expect(await listStaleBlocks(database)).toEqual([]));
});

test('writes nothing at launch when only the newest blocks are stale', async () => {
  const {store, sqlDriver} = await startTestStore({conversations: [{messages: ['Hej']}]});
  const {writeCount} = sqlDriver;

  await store.dispatch(updateOutdatedSearchIndex());

  expect(sqlDriver.writeCount).toBe(writeCount);
});

test('shows no error when a full disk prevents indexing', async () => {
  const {store, sqlDriver} = await startTestStore({conversations: [{messages: ['Hej']}]});
  sqlDriver.isDiskFull = true;

  await store.dispatch(updateSearchIndex());

  expect(store.getState().toast.latest).toBeNull();
});
