import * as z from 'zod/mini';

/** A new optional field needs only a default in its schema. Any other change needs a new version. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns null when `json` is corrupt or has another format version. */
export function decodeRecord<Data>(json: string, schema: z.ZodMiniType<Data>): Data | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
  } catch {
    return null;
  }
}
