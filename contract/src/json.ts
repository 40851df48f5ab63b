import type {z} from 'zod';

/** Undefined when the text is not JSON, or not of this shape. */
export function parseJson<Value>(
  schema: z.ZodType<Value>,
  json: string,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
