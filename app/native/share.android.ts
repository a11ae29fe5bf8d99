import {Share} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {TEMPORARY_DIRECTORY} from '../services/fileSystem';
import {fileSystem} from './fileSystem';
import FileShare from './specs/NativeFileShareAndroid';

/** A share intent holds several copies of its text, and must fit a Binder buffer of 1 MB. */
const MAX_INTENT_TEXT_LENGTH = 50_000;
/** Must match file_provider_paths.xml. */
const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/share`;

/** Shares a text that is too long for an intent as a file. */
export async function shareText(text: string): Promise<void> {
  if (text.length <= MAX_INTENT_TEXT_LENGTH) {
    await Share.share({message: text});
    return;
  }
  // A unique path keeps an earlier recipient, which may still have access, from reading this text.
  const directory = `${SHARE_DIRECTORY}/${createUuid()}`;
  const path = `${directory}/Passiar.md`;
  await fileSystem.createDirectory(directory);
  await fileSystem.appendText(path, text);
  await FileShare.shareFile(fileSystem.getAbsolutePath(path), 'text/markdown');
}
