import type {LlamaContextSequence, Token} from 'node-llama-cpp';
import {EngineError, type CompletionResult} from '../../app/services/inferenceEngine';
import type {GenerationRequest} from '../../app/services/llama/llamaSession';

/** penalty_last_n in llama.cpp. */
const PENALIZED_TOKEN_COUNT = 64;
const MAX_CHARACTER_BYTES = 4;

/** Generates as llama.rn does: it reuses the common prefix, and stops only between batches. */
export class DesktopGenerator {
  readonly addedTokens: Token[];
  private readonly sequence: LlamaContextSequence;
  private readonly onBatch: (tokenCount: number) => void;

  constructor(sequence: LlamaContextSequence, onBatch: (tokenCount: number) => void) {
    const {bos, shouldPrependBosToken} = sequence.model.tokens;
    this.addedTokens = bos !== null && shouldPrependBosToken ? [bos] : [];
    this.sequence = sequence;
    this.onBatch = onBatch;
  }

  async generateText(
    request: GenerationRequest,
    onText: (text: string) => void,
    signal: AbortSignal,
  ): Promise<CompletionResult> {
    const {model, contextSize} = this.sequence;
    const promptTokens = [...this.addedTokens, ...model.tokenize(request.promptText, true)];
    const promptTokenCount = promptTokens.length;
    if (promptTokenCount >= contextSize) {
      const message = `The prompt has ${promptTokenCount} tokens, contextSize is ${contextSize}`;
      throw new EngineError('promptTooLarge', message);
    }
    const lastBatch = await this.evaluateLeadingBatches(promptTokens, signal);
    if (signal.aborted) {
      return {stopReason: 'aborted', promptTokenCount};
    }
    this.onBatch(lastBatch.length);
    const maxNewTokens = Math.min(request.maxNewTokens, contextSize - promptTokenCount);
    const stopReason = await this.sampleReply(
      lastBatch,
      {...request, maxNewTokens},
      onText,
      signal,
    );
    return {stopReason, promptTokenCount};
  }

  /** Returns the tokens that are left to evaluate. The last batch must produce logits. */
  private async evaluateLeadingBatches(tokens: Token[], signal: AbortSignal): Promise<Token[]> {
    const {sequence} = this;
    const {batchSize} = sequence.context;
    const allowShift = false;
    await sequence.adaptStateToTokens(tokens.slice(0, -1), allowShift);
    const remainingTokens = tokens.slice(sequence.nextTokenIndex);
    while (remainingTokens.length > batchSize && !signal.aborted) {
      this.onBatch(batchSize);
      await sequence.evaluateWithoutGeneratingNewTokens(remainingTokens.splice(0, batchSize));
    }
    return remainingTokens;
  }

  private async sampleReply(
    lastBatch: Token[],
    {maxNewTokens, sampling}: GenerationRequest,
    onText: (text: string) => void,
    signal: AbortSignal,
  ): Promise<CompletionResult['stopReason']> {
    const {model} = this.sequence;
    const replyTokens: Token[] = [];
    const sampledTokens = this.sequence.evaluate(lastBatch, {
      temperature: sampling.temperature,
      topK: sampling.topK,
      topP: sampling.topP,
      minP: 0,
      // The default seed is the current second, which would repeat a quickly regenerated reply.
      seed: Math.floor(Math.random() * 2 ** 31),
      repeatPenalty: {
        penalty: sampling.repeatPenalty,
        punishTokens: () => replyTokens.slice(-PENALIZED_TOKEN_COUNT),
      },
    });

    let precedingTokens = lastBatch;
    let pendingTokens: Token[] = [];
    for await (const token of sampledTokens) {
      replyTokens.push(token);
      pendingTokens.push(token);
      const text = model.detokenize(pendingTokens, true, precedingTokens);
      // A trailing replacement character marks an incomplete UTF-8 sequence.
      if (!text.endsWith('\ufffd') || pendingTokens.length >= MAX_CHARACTER_BYTES) {
        onText(text);
        precedingTokens = pendingTokens;
        pendingTokens = [];
      }
      if (signal.aborted) {
        return 'aborted';
      }
      if (replyTokens.length >= maxNewTokens) {
        return 'length';
      }
    }
    return 'endOfTurn';
  }
}
