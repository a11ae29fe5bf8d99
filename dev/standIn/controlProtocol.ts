import {z} from 'zod';

export const FAULTS_PATH = '/control/faults';
export const REQUESTS_PATH = '/control/requests';

const faultScope = {
  /** The fault applies to requests whose path contains this text. */
  path: z.string(),
  /** How many requests it applies to. The default is all of them. */
  count: z.int().positive().optional(),
};

export const faultSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...faultScope,
    type: z.enum(['drop', 'hang']),
    /** The offset in a file of the first byte that is withheld. Without it, nothing is sent. */
    atByte: z.int().nonnegative().optional(),
  }),
  z.strictObject({...faultScope, type: z.literal('ignoreRange')}),
  z.strictObject({
    ...faultScope,
    type: z.literal('respond'),
    statusCode: z.int(),
    /** A string is sent as HTML, and any other value as JSON. */
    body: z.unknown().optional(),
    headers: z.record(z.string(), z.string()).optional(),
  }),
]);

export type Fault = z.infer<typeof faultSchema>;

export interface LoggedRequest {
  method: string;
  /** Relative to the session's URL. */
  path: string;
  query: Record<string, unknown>;
  headers: Record<string, string | string[] | undefined>;
  body: unknown;
  /** True when the response has ended or either side has closed the connection. */
  isClosed: boolean;
}
