import type {CompletionRequest} from '../../app/services/inferenceEngine';
import {FakeEngine} from '../../test/fakes/fakeEngine';
import {findReplies} from './demo/findReplies';

/** Creates an engine that streams scripted replies at about the pace of a recent phone. */
export function createDemoEngine(): FakeEngine {
  let previousReply = '';

  function createReply(request: CompletionRequest): string {
    const replies = findReplies(request);
    const {replyPrefix} = request.prompt;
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
