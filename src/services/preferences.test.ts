import { createFakeKeyValueStorage } from '../../test/fakes/storage';
import { loadPreferences, savePreferences } from './preferences';

it('follows the system and does not lock by default', async () => {
  expect(await loadPreferences(createFakeKeyValueStorage())).toEqual({
    language: 'system',
    theme: 'system',
    isLockEnabled: false,
  });
});

it('loads what was saved', async () => {
  const storage = createFakeKeyValueStorage();
  const preferences = {
    language: 'de',
    theme: 'dark',
    isLockEnabled: true,
  } as const;

  await savePreferences(storage, preferences);

  expect(await loadPreferences(storage)).toEqual(preferences);
});

it('replaces an unknown language and keeps the lock', async () => {
  const storage = createFakeKeyValueStorage(
    new Map([['preferences', '{"language":"fr","isLockEnabled":true}']]),
  );

  expect(await loadPreferences(storage)).toMatchObject({
    language: 'system',
    isLockEnabled: true,
  });
});
