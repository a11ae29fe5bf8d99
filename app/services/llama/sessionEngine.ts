import {ControlTokenEscaper} from '../../domain/controlTokenEscaper';
import type {Prompt} from '../../domain/prompt/prompt';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import {EngineError, type EngineErrorCode, type InferenceEngine} from '../inferenceEngine';
import type {LlamaSession, OpenSession} from './llamaSession';

/** With the u flag, the range matches no half of a valid pair. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;
const OUT_OF_MEMORY_PATTERN = /bad_alloc|out of memory|failed to allocate/i;

interface LoadedModel {
  session: LlamaSession;
  escaper: ControlTokenEscaper;
}

export function toEngineError(error: unknown, defaultCode: EngineErrorCode): EngineError {
  if (error instanceof EngineError) {
    return error;
  }
  const message = error instanceof Error ? error.message : String(error);
  return new EngineError(
    OUT_OF_MEMORY_PATTERN.test(message) ? 'outOfMemory' : defaultCode,
    message,
  );
}

/** Also replaces lone surrogates, which the native JSON parser rejects. */
function sanitizeText({escaper}: LoadedModel, text: string): string {
  return escaper.escapeText(text.replace(LONE_SURROGATE_PATTERN, '\ufffd'));
}

async function formatPrompt(model: LoadedModel, prompt: Prompt): Promise<string> {
  const messages = prompt.messages.map(({role, content}) => ({
    role,
    content: sanitizeText(model, content),
  }));
  return (await model.session.formatChat(messages)) + sanitizeText(model, prompt.replyPrefix ?? '');
}

/** Implements the rules of InferenceEngine that are the same for every llama.cpp binding. */
export function createSessionEngine(openSession: OpenSession): InferenceEngine {
  let loadedModel: LoadedModel | null = null;
  let isBusy = false;

  async function runExclusively<Result>(
    failureCode: EngineErrorCode,
    run: () => Promise<Result>,
  ): Promise<Result> {
    if (isBusy) {
      throw new EngineError('busy', 'Another engine operation is running');
    }
    isBusy = true;
    try {
      return await run();
    } catch (error) {
      throw toEngineError(error, failureCode);
    } finally {
      isBusy = false;
    }
  }

  function runWithModel<Result>(run: (model: LoadedModel) => Promise<Result>): Promise<Result> {
    return runExclusively('generationFailed', () => {
      if (!loadedModel) {
        throw new EngineError('notLoaded', 'No model is loaded');
      }
      return run(loadedModel);
    });
  }

  const engine: InferenceEngine = {
    load: (parameters, onProgress) =>
      runExclusively('loadFailed', async () => {
        if (loadedModel) {
          throw new EngineError('busy', 'A model is already loaded');
        }
        const session = await openSession(parameters, onProgress);
        loadedModel = {session, escaper: new ControlTokenEscaper(session.controlTokens)};
        return {usesGpu: session.usesGpu};
      }),

    countTextTokens: text =>
      runWithModel(model => model.session.countTokens(sanitizeText(model, text))),

    countPromptTokens: prompt =>
      runWithModel(async model => {
        const promptText = await formatPrompt(model, prompt);
        return model.session.addedTokenCount + (await model.session.countTokens(promptText));
      }),

    // With a limit of 0, llama.rn reports a failed decode as success. The one sampled token is
    // discarded without being evaluated.
    prefill: async (prompt, signal) => {
      await engine.complete(
        {prompt, maxNewTokens: 1, sampling: DEFAULT_SETTINGS},
        () => {},
        signal,
      );
    },

    complete: ({prompt, maxNewTokens, sampling}, onToken, signal) =>
      runWithModel(async model => {
        const promptText = await formatPrompt(model, prompt);
        if (signal.aborted) {
          return {stopReason: 'aborted', promptTokenCount: 0};
        }
        const unescapePiece = model.escaper.createUnescaper();
        const handlePiece = (piece: string): void => {
          const text = unescapePiece(piece);
          if (text !== '' && !signal.aborted) {
            onToken(text);
          }
        };
        const request = {promptText, maxNewTokens, sampling};
        const result = await model.session.generateText(request, handlePiece, signal);
        // The session can reach its own end while an abort is under way, with its last text dropped.
        return signal.aborted ? {...result, stopReason: 'aborted'} : result;
      }),

    release: () =>
      runExclusively('loadFailed', async () => {
        const session = loadedModel?.session;
        loadedModel = null;
        await session?.release();
      }),
  };
  return engine;
}
