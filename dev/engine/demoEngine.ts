import {detectLanguage} from '../../app/domain/language';
import type {Prompt} from '../../app/domain/prompt/prompt';
import type {CompletionRequest} from '../../app/services/inferenceEngine';
import {FakeEngine} from '../../test/fakes/fakeEngine';
import {findChatReplies} from './demo/chatReplies';

function findReplies({messages}: Prompt): string[] {
  const language = detectLanguage(messages[0]?.content ?? '', 'en');
  return findChatReplies(messages.at(-1)?.content ?? '', language, messages.length > 2);
}

/** Creates an engine that streams scripted replies at about the pace of a recent phone. */
export function createDemoEngine(): FakeEngine {
  let previousReply = '';

  function createReply({prompt}: CompletionRequest): string {
    const replies = findReplies(prompt);
    const {replyPrefix} = prompt;
    if (replyPrefix) {
      const startedReply = replies.find(reply => reply.startsWith(replyPrefix));
      return startedReply?.slice(replyPrefix.length) ?? `\n\n${replies[0]}`;
    }
    // Rotates through the alternatives, so that Regenerate gives another reply.
    previousReply = replies[(replies.indexOf(previousReply) + 1) % replies.length] ?? '';
    return previousReply;
  }

  return new FakeEngine({createReply, loadDelayMs: 800, batchDelayMs: 25, tokenDelayMs: 28});
}
