import { z } from 'zod/v3';
import { LANGUAGES } from '../domain/language';
import type { KeyValueStorage } from '../types/storage';

const STORAGE_KEY = 'preferences';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

// An unknown language or theme must not prevent the app from starting.
const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES).catch('system'),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
  isLockEnabled: z.boolean().default(false),
});

/** The settings that apply before the database is open. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export async function loadPreferences(
  storage: KeyValueStorage,
): Promise<Preferences> {
  const json = await storage.getItem(STORAGE_KEY);
  return preferencesSchema.parse(JSON.parse(json ?? '{}'));
}

export function savePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
