import * as v from 'valibot';
import type { Database } from '../storage/database';
import { openDocument } from '../storage/document';

const SettingsSchema = v.object({
  /** `null` follows the phone. */
  language: v.optional(v.nullable(v.string()), null),
  /** The Bench's last choice. */
  stripLocation: v.optional(v.boolean(), true),
});

export const openSettings = (db: Database) =>
  openDocument(db, 'settings', SettingsSchema, v.parse(SettingsSchema, {}));
