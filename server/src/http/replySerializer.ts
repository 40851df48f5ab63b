import fastJson, {type Schema} from 'fast-json-stringify';
import {z} from 'zod';

/** Writes only the fields that the contract names, without the cost of validating our own replies. */
export function replySerializer({
  schema,
}: {
  schema: z.ZodType;
}): (reply: unknown) => string {
  // In this dialect a nullable field is a flag, which is much quicker to write than a union.
  return fastJson(z.toJSONSchema(schema, {target: 'openapi-3.0'}) as Schema);
}
