import type {NativeCompletionParams, NativeContextParams, TokenData} from 'llama.rn';
import type {PromptMessage} from '../../app/domain/prompt/prompt';

const BOS_TOKEN_COUNT = 1;

/** One token for each character. Like llama.cpp, it parses control tokens in any text. */
export function splitNativeTokens(text: string): string[] {
  return text.match(/<\|turn>|<turn\|>|<\|think\|>|./gsu) ?? [];
}

function waitForNativeThread(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** Replaces the JSI functions of llama.rn's C++ layer, so that its JavaScript layer runs as is. */
export class FakeLlamaBindings {
  devices = [
    {type: 'gpu', deviceName: 'MTL0'},
    {type: 'cpu', deviceName: 'CPU'},
  ];
  replyPieces = ['Hej', ' med', ' dig'];
  /** Returns the message of the error that a load rejects with, or null. */
  getLoadError: (parameters: NativeContextParams) => string | null = () => null;
  failsDecode: (parameters: NativeContextParams) => boolean = () => false;

  readonly contexts = new Map<number, NativeContextParams>();
  readonly loads: NativeContextParams[] = [];
  readonly completions: NativeCompletionParams[] = [];
  isInterrupted = false;

  async llamaGetBackendDevicesInfo(): Promise<object[]> {
    return this.devices;
  }

  async llamaInitContext(
    contextId: number,
    parameters: NativeContextParams,
    onProgress: (percentage: number) => void,
  ): Promise<object> {
    this.loads.push(parameters);
    onProgress(50);
    const errorMessage = this.getLoadError(parameters);
    if (errorMessage) {
      throw new Error(errorMessage);
    }
    this.contexts.set(contextId, parameters);
    const gpu = !parameters.devices && this.devices.some(device => device.type === 'gpu');
    return {gpu, model: {metadata: {}, chatTemplates: {jinja: {default: true}}}};
  }

  async llamaGetFormattedChat(
    _contextId: number,
    messagesJson: string,
    _template: string | undefined,
    options: {enable_thinking: boolean},
  ): Promise<{prompt: string}> {
    await waitForNativeThread();
    if (/\\ud[89a-f]/.test(messagesJson)) {
      throw new Error('[json.exception.parse_error.101] invalid string: surrogate');
    }
    const messages: PromptMessage[] = JSON.parse(messagesJson);
    const turns = messages.map(({role, content}) => `<|turn>${role}\n${content}<turn|>\n`);
    const start = options.enable_thinking ? '<|think|>' : '';
    return {prompt: `${start}${turns.join('')}<|turn>assistant\n`};
  }

  async llamaTokenize(_contextId: number, text: string): Promise<{tokens: number[]}> {
    return {tokens: splitNativeTokens(text).map(token => token.charCodeAt(0))};
  }

  async llamaCompletion(
    contextId: number,
    parameters: NativeCompletionParams,
    onToken: (data: TokenData) => void,
  ): Promise<object> {
    const context = this.contexts.get(contextId);
    if (!context) {
      throw new Error('Context not found');
    }
    this.completions.push(parameters);
    this.isInterrupted = false;
    const promptTokenCount = BOS_TOKEN_COUNT + splitNativeTokens(parameters.prompt).length;
    const freeTokenCount = Number(context.n_ctx) - promptTokenCount;
    if (freeTokenCount <= 0) {
      throw new Error('Context is full');
    }
    const result = {tokens_evaluated: promptTokenCount};
    if (this.failsDecode(context)) {
      return {...result, stopped_limit: parameters.n_predict === 0};
    }
    for (const [index, token] of this.replyPieces.entries()) {
      const stopFlags = {
        interrupted: this.isInterrupted,
        stopped_limit: index === parameters.n_predict,
        context_full: index === freeTokenCount,
      };
      if (Object.values(stopFlags).includes(true)) {
        await waitForNativeThread();
        return {...result, ...stopFlags};
      }
      // A token is queued for the JS thread, so one can arrive after a stop.
      await waitForNativeThread();
      setImmediate(() => onToken({token}));
    }
    await waitForNativeThread();
    return {...result, stopped_eos: true};
  }

  llamaStopCompletion(): void {
    this.isInterrupted = true;
  }

  async llamaReleaseContext(contextId: number): Promise<void> {
    this.contexts.delete(contextId);
  }
}
