import {updateConversation} from '../../app/database/conversationRepository';
import {seedSampleChats} from './sampleChats';
import type {Scenario} from './scenario';

const MENU_SCENARIO: Omit<Scenario, 'name'> = {
  prepare: seedSampleChats,
  routes: [{name: 'ConversationMenu', params: {conversationId: 'radiator'}}],
};

export const scenarios: Scenario[] = [
  {name: 'list-empty'},
  {name: 'list-chats', prepare: seedSampleChats},
  {
    name: 'list-pinned',
    async prepare(context) {
      await seedSampleChats(context);
      await updateConversation(context.database, 'speech', {isPinned: true});
    },
  },
  {name: 'list-menu', ...MENU_SCENARIO},
  {name: 'list-rename', ...MENU_SCENARIO, interact: user => user.press(user.t('common.rename'))},
  {name: 'list-delete', ...MENU_SCENARIO, interact: user => user.press(user.t('common.delete'))},
];
