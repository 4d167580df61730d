import * as v from 'valibot';

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined for invalid JSON, an unknown version, or data that `schema` rejects. */
export function decodeRecord<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: string,
): Value | undefined {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return undefined;
  const record = v.safeParse(schema, envelope.output.data);
  return record.success ? record.output : undefined;
}
