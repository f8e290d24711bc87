// The protocol is described in docs/watch.md.
import * as v from 'valibot';

import { spinRecordSchema, timestampSchema, wheelSchema } from './schemas';

// Several times the size of the largest wheel.
const MAX_MESSAGE_LENGTH = 16_384;

const PAYLOAD_SCHEMAS = {
  currentWheel: wheelSchema,
  resultAck: v.object({ recordId: v.string() }),
  spinResult: v.object({ ...spinRecordSchema.entries, source: v.literal('watch') }),
  wheelRequest: v.object({ revision: v.nullable(v.string()) }),
};

const messageTextSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_MESSAGE_LENGTH),
  v.parseJson(),
  v.variant(
    'type',
    Object.entries(PAYLOAD_SCHEMAS).map(([type, payload]) =>
      v.object({ type: v.literal(type), payload, sentAt: timestampSchema }),
    ),
  ),
);

/** Returns `{ type, payload, sentAt }`, or null if `text` is not a message of this release. */
export function parseWatchMessage(text) {
  const result = v.safeParse(messageTextSchema, text);
  return result.success ? result.output : null;
}

/** Returns a string that changes when the wheel is switched or edited, or null for no wheel. */
export function getWheelRevision(wheel) {
  return wheel && `${wheel.id}@${wheel.updatedAt}`;
}
