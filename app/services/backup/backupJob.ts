import type {Database} from '../../database/database';
import type {FileSystem} from '../fileSystem';

/** The arguments of one pass over a backup file. */
export interface BackupJob {
  database: Database;
  fileSystem: FileSystem;
  path: string;
  /** fraction is from 0 to 1. */
  onProgress(fraction: number): void;
}
