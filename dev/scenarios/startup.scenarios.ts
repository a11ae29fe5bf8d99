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
];
