import {deleteConversationRows} from '../../app/database/conversationRepository';
import {updateMessage} from '../../app/database/messageRepository';
import {writeBackupFile} from '../../app/services/backup/writeBackupFile';
import {fillDiskAfterBatches} from '../../test/sqlFaults';
import {seedSampleChats} from './sampleChats';
import type {Scenario, ScenarioContext} from './scenario';
import type {ScenarioUser} from './scenarioUser';

const FILE_NAME = 'passiar.json';
const ROUTES: Scenario['routes'] = [{name: 'Settings'}, {name: 'Backup'}];

/** Offers a backup of the sample chats, after which three were deleted and one was changed. */
async function prepareRestore(context: ScenarioContext, maxBytes?: number): Promise<void> {
  const {database, services} = context;
  const {documentPicker, fileSystem} = services;
  await seedSampleChats(context);
  await writeBackupFile({database, fileSystem, path: FILE_NAME, onProgress: () => {}});
  const bytes = fileSystem.getFile(FILE_NAME).slice(0, maxBytes);
  documentPicker.nextDocument = {fileName: FILE_NAME, bytes};
  for (const conversationId of ['poem', 'speech', 'grammar']) {
    await deleteConversationRows(database, conversationId);
  }
  await updateMessage(database, 'radiator-1', {content: 'Hej Karen'});
}

function pressSave(user: ScenarioUser): Promise<void> {
  return user.press(user.t('backup.save.title'));
}

function pressRestore(user: ScenarioUser): Promise<void> {
  return user.press(user.t('backup.restore.title'));
}

const BACKUP_SCENARIOS: Scenario[] = [
  {name: 'backup-start', prepare: seedSampleChats},
  {name: 'backup-no-chats'},
  {
    name: 'backup-progress',
    async prepare(context) {
      await seedSampleChats(context);
      const {sqlDriver} = context.services;
      const executeStatement = sqlDriver.executeStatement.bind(sqlDriver);
      sqlDriver.executeStatement = statement =>
        statement.params.includes('weekend') ? new Promise(() => {}) : executeStatement(statement);
    },
    interact: pressSave,
  },
  {name: 'backup-saved', prepare: seedSampleChats, interact: pressSave},
  {
    name: 'backup-disk-full',
    async prepare(context) {
      await seedSampleChats(context);
      context.services.fileSystem.freeBytes = 0;
    },
    interact: pressSave,
  },
  {name: 'backup-restored', prepare: prepareRestore, interact: pressRestore},
  {
    name: 'backup-truncated-file',
    prepare: context => prepareRestore(context, 1000),
    interact: pressRestore,
  },
  {
    name: 'backup-partly-restored',
    async prepare(context) {
      await prepareRestore(context);
      fillDiskAfterBatches(context.services.sqlDriver, 2);
    },
    interact: pressRestore,
  },
];

export const scenarios = BACKUP_SCENARIOS.map(scenario => ({...scenario, routes: ROUTES}));
