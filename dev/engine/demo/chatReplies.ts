import {detectLanguage, type Language} from '../../../app/domain/language';
import {DANISH_SCRIPT} from './danishScript';
import {ENGLISH_SCRIPT} from './englishScript';

const SCRIPTS = {da: DANISH_SCRIPT, en: ENGLISH_SCRIPT};

/** Returns the alternative replies to an ordinary message. */
export function findChatReplies(text: string, language: Language, isFollowUp: boolean): string[] {
  const script = SCRIPTS[detectLanguage(text, language)];
  const topic = script.topics.find(({pattern}) => pattern.test(text));
  return topic?.replies ?? (isFollowUp ? script.followUpReplies : script.openingReplies);
}
