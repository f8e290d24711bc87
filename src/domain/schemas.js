// The structure of stored and received data. The editor's text rules are deliberately absent:
// tightening them must never make a stored wheel unreadable.
import * as v from 'valibot';

import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from './wheel';
import { COLOR_HEX_PATTERN } from './wheelValidation';

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const colorHexSchema = v.pipe(v.string(), v.regex(COLOR_HEX_PATTERN));

function createOptionsSchema(extraEntries) {
  const optionSchema = v.object({ label: v.string(), colorHex: colorHexSchema, ...extraEntries });
  return v.pipe(
    v.array(optionSchema),
    v.minLength(MIN_OPTION_COUNT),
    v.maxLength(MAX_OPTION_COUNT),
  );
}

export const wheelSchema = v.object({
  id: v.string(),
  name: v.string(),
  options: createOptionsSchema({ id: v.string(), order: v.number() }),
  isBuiltIn: v.boolean(),
  sourceMarketId: v.nullable(v.string()),
  publishedMarketId: v.nullable(v.string()),
  // The `updatedAt` of the content that the market holds.
  publishedUpdatedAt: v.nullable(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const spinRecordSchema = v.object({
  id: v.string(),
  wheelId: v.string(),
  wheelName: v.string(),
  optionLabel: v.string(),
  colorHex: colorHexSchema,
  source: v.picklist(['phone', 'watch']),
  spunAt: timestampSchema,
});

export const settingsSchema = v.object({
  currentWheelId: v.string(),
  themeSync: v.boolean(),
  // null until the user sets it; the system's reduce-motion setting decides meanwhile.
  effects: v.nullable(v.boolean()),
  haptics: v.boolean(),
  recentColors: v.array(colorHexSchema),
  themeColorHex: colorHexSchema,
  publisherId: v.string(),
});

/** The fields of the API's MarketWheel that the app reads. */
export const marketWheelSchema = v.object({
  objectId: v.pipe(v.string(), v.uuid()),
  name: v.string(),
  options: createOptionsSchema(),
  addCount: v.number(),
  isOwner: v.boolean(),
});

export const marketPageSchema = v.object({ items: v.array(marketWheelSchema), total: v.number() });
