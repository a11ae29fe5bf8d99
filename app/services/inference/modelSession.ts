import type {Database} from '../../database/database';
import type {MessageRole} from '../../domain/conversation';
import type {CountedText, TemplateOverhead} from '../../domain/prompt/turns';
import type {InferenceEngine} from '../inferenceEngine';

export interface LoadedModel {
  modelId: string;
  contextSize: number;
  allowGpu: boolean;
  usesGpu: boolean;
  overhead: TemplateOverhead;
}

/** Exclusive access to a loaded model, valid for one task of the engine queue. */
export interface ModelSession extends LoadedModel {
  engine: InferenceEngine;
  database: Database;
}

const PROBE_TEXT = 'a';

/** Measured once for each load, so that a prompt's size is a sum of stored message counts. */
export async function measureTemplateOverhead(engine: InferenceEngine): Promise<TemplateOverhead> {
  const probeTokenCount = await engine.countTextTokens(PROBE_TEXT);

  async function countMarkerTokens(roles: MessageRole[]): Promise<number> {
    const messages = roles.map(role => ({role, content: PROBE_TEXT}));
    return (await engine.countPromptTokens({messages})) - roles.length * probeTokenCount;
  }

  const baseTokenCount = await countMarkerTokens(['system', 'user']);
  const extendedTokenCount = await countMarkerTokens(['system', 'user', 'assistant', 'user']);
  return {baseTokenCount, exchangeTokenCount: extendedTokenCount - baseTokenCount};
}

export async function countText({engine}: ModelSession, content: string): Promise<CountedText> {
  return {content, tokenCount: content === '' ? 0 : await engine.countTextTokens(content)};
}
