import type {Prompt} from '../../app/domain/prompt/prompt';
import {
  EngineError,
  type CompletionRequest,
  type CompletionResult,
  type EngineErrorCode,
  type InferenceEngine,
  type LoadParameters,
  type LoadResult,
} from '../../app/services/inferenceEngine';
import {Deferred} from './deferred';
import {FakeCompletion, type GenerationErrorCode} from './fakeCompletion';
import {DEFAULT_OPTIONS, type FakeEngineOptions} from './fakeEngineOptions';
import {tokenizePrompt, tokenizeText} from './fakeTokenizer';

const BATCH_SIZE = 32;
const LOAD_STEP_COUNT = 10;

type LoadErrorCode = 'loadFailed' | 'outOfMemory';

interface ScriptedReply {
  text: string;
  errorCode?: GenerationErrorCode;
}

/** Starts no timer for a delay of 0, so that the engine also runs under fake timers. */
async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  }
}

/** A scripted engine with the prefix cache and the restrictions of llama.rn. */
export class FakeEngine implements InferenceEngine {
  /** A change takes effect at once. */
  readonly options: FakeEngineOptions;
  readonly loads: LoadParameters[] = [];
  readonly prefills: Prompt[] = [];
  readonly completions: CompletionRequest[] = [];
  /** The rejections of calls that broke the InferenceEngine contract. */
  readonly violations: EngineError[] = [];
  loadedParameters: LoadParameters | null = null;
  isBusy = false;
  releaseCount = 0;
  /** Prompt tokens that were not in the cache, over all prefills and completions. */
  evaluatedTokenCount = 0;
  /** Characters passed to countTextTokens and countPromptTokens. */
  tokenizedCharacterCount = 0;

  private cachedTokens: string[] = [];
  private readonly queuedReplies: ScriptedReply[] = [];
  private readonly queuedLoadErrors: LoadErrorCode[] = [];
  private readonly loadHolds: Deferred[] = [];
  private readonly evaluationHolds: Deferred[] = [];
  private manualCompletion: FakeCompletion | null = null;
  private nextManualCompletion = new Deferred<FakeCompletion>();

  constructor(options: Partial<FakeEngineOptions> = {}) {
    this.options = {...DEFAULT_OPTIONS, ...options};
  }

  /** Each text answers one completion, also in manual mode. */
  queueReply(...texts: string[]): void {
    this.queuedReplies.push(...texts.map(text => ({text})));
  }

  /** Queues a completion that emits partialText and then fails. */
  failNextCompletion(errorCode: GenerationErrorCode = 'generationFailed', partialText = ''): void {
    this.queuedReplies.push({text: partialText, errorCode});
  }

  failNextLoad(errorCode: LoadErrorCode = 'loadFailed'): void {
    this.queuedLoadErrors.push(errorCode);
  }

  /** Suspends the next load until the returned function is called. */
  holdNextLoad(): () => void {
    const hold = new Deferred();
    this.loadHolds.push(hold);
    return hold.resolve;
  }

  /** Suspends the next prompt evaluation, also past an abort, until the result is called. */
  holdNextEvaluation(): () => void {
    const hold = new Deferred();
    this.evaluationHolds.push(hold);
    return hold.resolve;
  }

  /** Waits for a running manual completion, as finishCompletion and failCompletion do. */
  async emitTokens(tokens: string[]): Promise<void> {
    const completion = await this.waitForCompletion();
    tokens.forEach(token => completion.emitToken(token));
  }

  async finishCompletion(stopReason: 'endOfTurn' | 'length' = 'endOfTurn'): Promise<void> {
    (await this.waitForCompletion()).finish(stopReason);
  }

  async failCompletion(errorCode: GenerationErrorCode = 'generationFailed'): Promise<void> {
    (await this.waitForCompletion()).fail(errorCode);
  }

  async waitForCompletion(): Promise<FakeCompletion> {
    const completion = this.manualCompletion;
    return completion?.isRunning ? completion : this.nextManualCompletion.promise;
  }

  load(parameters: LoadParameters, onProgress: (fraction: number) => void): Promise<LoadResult> {
    return this.runExclusively(async () => {
      if (this.loadedParameters) {
        throw this.recordViolation('busy', 'A model is already loaded');
      }
      this.loads.push(parameters);
      await this.loadHolds.shift()?.promise;
      for (let step = 1; step <= LOAD_STEP_COUNT; step += 1) {
        await waitForDelay(this.options.loadDelayMs / LOAD_STEP_COUNT);
        onProgress(step / LOAD_STEP_COUNT);
      }
      const exceedsMemory = parameters.contextSize > this.options.maxContextSize;
      const errorCode = exceedsMemory ? 'outOfMemory' : this.queuedLoadErrors.shift();
      if (errorCode) {
        throw new EngineError(errorCode, `Scripted load failure: ${errorCode}`);
      }
      this.loadedParameters = parameters;
      this.cachedTokens = [];
      return {usesGpu: parameters.allowGpu};
    });
  }

  countTextTokens(text: string): Promise<number> {
    return this.runWithModel(async () => {
      this.tokenizedCharacterCount += text.length;
      return tokenizeText(text).length;
    });
  }

  countPromptTokens(prompt: Prompt): Promise<number> {
    return this.runWithModel(async () => {
      const texts = [...prompt.messages.map(message => message.content), prompt.replyPrefix];
      this.tokenizedCharacterCount += texts.join('').length;
      return tokenizePrompt(prompt).length;
    });
  }

  prefill(prompt: Prompt, signal: AbortSignal): Promise<void> {
    return this.runWithModel(async ({contextSize}) => {
      this.prefills.push(prompt);
      await this.evaluateTokens(tokenizePrompt(prompt), contextSize, signal);
    });
  }

  complete(
    request: CompletionRequest,
    onToken: (text: string) => void,
    signal: AbortSignal,
  ): Promise<CompletionResult> {
    return this.runWithModel(async ({contextSize}) => {
      this.completions.push(request);
      const promptTokens = tokenizePrompt(request.prompt);
      const promptTokenCount = promptTokens.length;
      await this.evaluateTokens(promptTokens, contextSize, signal);
      if (signal.aborted) {
        return {stopReason: 'aborted', promptTokenCount};
      }
      const tokenLimit = Math.min(request.maxNewTokens, contextSize - promptTokenCount);
      const handleToken = (token: string): void => {
        this.cachedTokens.push(...tokenizeText(token));
        onToken(token);
      };
      const completion = new FakeCompletion(tokenLimit, handleToken, signal);
      const [stopReason] = await Promise.all([
        completion.waitForEnd(),
        this.generateReply(request, completion),
      ]);
      return {stopReason, promptTokenCount};
    });
  }

  release(): Promise<void> {
    return this.runExclusively(async () => {
      this.releaseCount += this.loadedParameters ? 1 : 0;
      this.loadedParameters = null;
    });
  }

  private async generateReply(
    request: CompletionRequest,
    completion: FakeCompletion,
  ): Promise<void> {
    if (this.options.isManual && this.queuedReplies.length === 0) {
      this.manualCompletion = completion;
      this.nextManualCompletion.resolve(completion);
      this.nextManualCompletion = new Deferred();
      return;
    }
    const reply = this.queuedReplies.shift() ?? {text: this.options.createReply(request)};
    for (const token of tokenizeText(reply.text)) {
      await waitForDelay(this.options.tokenDelayMs);
      completion.emitToken(token);
      if (!completion.isRunning) {
        return;
      }
    }
    if (reply.errorCode) {
      completion.fail(reply.errorCode);
    } else {
      completion.finish('endOfTurn');
    }
  }

  private async evaluateTokens(
    tokens: string[],
    contextSize: number,
    signal: AbortSignal,
  ): Promise<void> {
    if (tokens.length >= contextSize) {
      const message = `The prompt has ${tokens.length} tokens, contextSize is ${contextSize}`;
      throw this.recordViolation('promptTooLarge', message);
    }
    await this.evaluationHolds.shift()?.promise;
    const mismatchIndex = tokens.findIndex((token, index) => token !== this.cachedTokens[index]);
    // llama.cpp evaluates the last token of a fully cached prompt again, to obtain its logits.
    let cachedCount = mismatchIndex === -1 ? tokens.length - 1 : mismatchIndex;
    while (cachedCount < tokens.length && !signal.aborted) {
      await waitForDelay(this.options.batchDelayMs);
      const batchLength = Math.min(BATCH_SIZE, tokens.length - cachedCount);
      cachedCount += batchLength;
      this.evaluatedTokenCount += batchLength;
    }
    this.cachedTokens = tokens.slice(0, cachedCount);
  }

  private runWithModel<Result>(run: (model: LoadParameters) => Promise<Result>): Promise<Result> {
    return this.runExclusively(() => {
      if (!this.loadedParameters) {
        throw this.recordViolation('notLoaded', 'No model is loaded');
      }
      return run(this.loadedParameters);
    });
  }

  private async runExclusively<Result>(run: () => Promise<Result>): Promise<Result> {
    if (this.isBusy) {
      throw this.recordViolation('busy', 'Another engine operation is running');
    }
    this.isBusy = true;
    try {
      return await run();
    } finally {
      this.isBusy = false;
    }
  }

  private recordViolation(code: EngineErrorCode, message: string): EngineError {
    const error = new EngineError(code, message);
    this.violations.push(error);
    return error;
  }
}
