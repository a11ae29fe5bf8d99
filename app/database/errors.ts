import {z} from 'zod';

const errorSchema = z.object({message: z.string(), cause: z.unknown().optional()});

/** Unwraps drizzle's query error, whose message repeats the statement's parameters. */
export function getRootCause(error: unknown): unknown {
  const cause = errorSchema.safeParse(error).data?.cause;
  return cause === undefined ? error : getRootCause(cause);
}

export function isDiskFullError(error: unknown): boolean {
  const message = errorSchema.safeParse(getRootCause(error)).data?.message ?? '';
  return /disk is full|ENOSPC|No space left/i.test(message);
}
