// Separate keys keep the write at a landing small, and confine corruption to one document.
// A change to a schema needs a higher version and a migration: see docs/architecture.md.
import * as v from 'valibot';

import { settingsSchema, spinRecordSchema, wheelSchema } from '../domain/schemas';

export const WHEELS_KEY = 'huespin:wheels';
export const HISTORY_KEY = 'huespin:history';
export const SETTINGS_KEY = 'huespin:settings';

/** @type {import('./storageSlice').StoredDocument[]} */
export const STORED_DOCUMENTS = [
  {
    key: WHEELS_KEY,
    version: 1,
    schema: v.object({
      wheels: v.pipe(
        v.array(wheelSchema),
        v.someItem((wheel) => wheel.isBuiltIn),
      ),
    }),
  },
  {
    key: HISTORY_KEY,
    version: 1,
    schema: v.object({ history: v.array(spinRecordSchema), receivedWatchIds: v.array(v.string()) }),
  },
  { key: SETTINGS_KEY, version: 1, schema: v.object({ settings: settingsSchema }) },
];
