import {screen} from '@testing-library/dom';
import {updateConversation} from '../../app/database/conversationRepository';
import {
  failStatements,
  interceptStatements,
  LIST_QUERY_FRAGMENT,
  SEARCH_QUERY_FRAGMENT,
} from '../../test/sqlFaults';
import {seedDiaryChats, seedSampleChats} from './sampleChats';
import type {Scenario} from './scenario';
import type {ScenarioUser} from './scenarioUser';

const POINTER_INTERVAL_MS = 40;

const MENU_SCENARIO: Omit<Scenario, 'name'> = {
  prepare: seedSampleChats,
  routes: [{name: 'ConversationMenu', params: {conversationId: 'radiator'}}],
};

async function swipeRowLeft(name: RegExp): Promise<void> {
  const row = await screen.findByRole('button', {name});
  const {right, top} = row.getBoundingClientRect();
  const eventTypes = ['pointerdown', ...Array<string>(12).fill('pointermove'), 'pointerup'];
  for (const [index, type] of eventTypes.entries()) {
    await new Promise(resolve => setTimeout(resolve, POINTER_INTERVAL_MS));
    const position = {clientX: right - 40 - index * 20, clientY: top + 20};
    const mouse = {pointerId: 1, pointerType: 'mouse', buttons: 1};
    row.dispatchEvent(new PointerEvent(type, {bubbles: true, ...mouse, ...position}));
  }
}

async function searchChats(user: ScenarioUser, query: string, expectedText: string): Promise<void> {
  await user.enterText(user.t('list.search.label'), query);
  await user.waitForText(expectedText);
}

export const scenarios: Scenario[] = [
  {name: 'list-empty'},
  {name: 'list-chats', prepare: seedSampleChats},
  {name: 'list-long-history', prepare: seedDiaryChats},
  {
    name: 'list-loading',
    prepare: ({services}) =>
      interceptStatements(services.sqlDriver, LIST_QUERY_FRAGMENT, () => new Promise(() => {})),
  },
  {
    name: 'list-failed',
    prepare: ({services}) => failStatements(services.sqlDriver, LIST_QUERY_FRAGMENT),
  },
  {
    name: 'list-pinned',
    async prepare(context) {
      await seedSampleChats(context);
      await updateConversation(context.database, 'speech', {isPinned: true});
    },
  },
  {
    name: 'list-writing',
    routes: [{name: 'Chat', params: {conversationId: 'radiator'}}],
    async prepare(context) {
      context.services.engine.options.isManual = true;
      await seedSampleChats(context);
    },
    async interact(user, {services, language}) {
      await user.enterText(
        user.t('chat.composer.label'),
        language === 'da' ? 'Kortere' : 'Shorter',
      );
      await user.press(user.t('chat.composer.send'));
      await services.engine.waitForCompletion();
      await user.press(user.t('common.back'));
    },
  },
  {name: 'list-swiped', prepare: seedSampleChats, interact: () => swipeRowLeft(/radiator/)},
  {name: 'list-menu', ...MENU_SCENARIO},
  {name: 'list-rename', ...MENU_SCENARIO, interact: user => user.press(user.t('common.rename'))},
  {name: 'list-delete', ...MENU_SCENARIO, interact: user => user.press(user.t('common.delete'))},
  {
    name: 'list-search',
    prepare: seedSampleChats,
    interact: (user, {language}) =>
      searchChats(user, language === 'da' ? 'hus' : 'house', user.t('list.search.messages')),
  },
  {
    name: 'list-search-no-results',
    prepare: seedSampleChats,
    interact: user => searchChats(user, 'Skagen', user.t('list.search.empty.title')),
  },
  {
    name: 'list-search-failed',
    async prepare(context) {
      await seedSampleChats(context);
      failStatements(context.services.sqlDriver, SEARCH_QUERY_FRAGMENT);
    },
    interact: user => searchChats(user, 'Bornholm', user.t('list.search.failed.title')),
  },
];
