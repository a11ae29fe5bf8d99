import {z} from 'zod';

/** No phone can load a larger file. */
const MAX_MODEL_BYTES = 64e9;
const ORIGIN_PATTERN = /^https?:\/\/[a-z0-9.-]+(:\d+)?(?=\/[!-~]*$)/i;

export const fileNameSchema = z
  .string()
  .max(200)
  .regex(/^[\u0020-\ud7ff]+\.gguf$/i)
  .regex(/^[^/\\]+$/);

export const sizeBytesSchema = z.int().positive().max(MAX_MODEL_BYTES);

export const sha256Schema = z
  .string()
  .regex(/^[0-9a-f]{64}$/i)
  .toLowerCase();

/** Accepts an absolute URL that uses https or has the origin of the list at sourceUrl. */
export function createFileUrlSchema(sourceUrl: string): z.ZodString {
  return z.string().refine(url => {
    const origin = ORIGIN_PATTERN.exec(url)?.[0];
    return (
      origin !== undefined && (origin.startsWith('https:') || sourceUrl.startsWith(`${origin}/`))
    );
  });
}

/** Omits malformed items, so that they do not hide the others. */
export function parseValidItems<Item>(items: unknown[], schema: z.ZodType<Item>): Item[] {
  return items.flatMap(item => {
    const result = schema.safeParse(item);
    return result.success ? [result.data] : [];
  });
}

export function removeGgufExtension(fileName: string): string {
  return fileName.replace(/\.gguf$/i, '');
}
