import {seedConversation} from '../../test/seedData';
import type {Scenario} from './scenario';

export const scenarios: Scenario[] = [
  {
    name: 'startup-storage-unavailable',
    prepare({services}) {
      services.sqlDriver.openError = new Error('SQLITE_CANTOPEN: unable to open database file');
    },
  },
  {
    name: 'startup-newer-database',
    prepare: ({services}) => services.sqlDriver.connection.exec('PRAGMA user_version = 999'),
  },
  {
    name: 'startup-render-error',
    routes: [{name: 'Chat', params: {conversationId: 'damaged'}}],
    expectsRenderError: true,
    async prepare({services, database}) {
      await seedConversation(database, {id: 'damaged', messages: ['Hej', 'Hej']});
      services.sqlDriver.connection.exec("UPDATE messages SET sources = 'null'");
    },
    interact: user => user.waitForText(user.t('common.renderError.title')),
  },
];
