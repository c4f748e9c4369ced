import { AppError } from '../domain/errors';
import type { Keystore } from '../types/storage';

function getEntryNames(name: string): string[] {
  return [`${name}.primary`, `${name}.secondary`];
}

/**
 * Stores each secret in two entries of `keystore`. On Android a failed read can
 * regenerate the entry's wrapping key, which destroys that entry.
 */
export function createRedundantKeystore(keystore: Keystore): Keystore {
  return {
    async getSecret(name) {
      const readErrors: unknown[] = [];
      for (const entryName of getEntryNames(name)) {
        try {
          const secret = await keystore.getSecret(entryName);
          if (secret !== null) {
            return secret;
          }
        } catch (error) {
          readErrors.push(error);
        }
      }
      if (readErrors.length > 0) {
        throw readErrors[0];
      }
      return null;
    },

    async setSecret(name, secret) {
      for (const entryName of getEntryNames(name)) {
        await keystore.setSecret(entryName, secret);
        if ((await keystore.getSecret(entryName)) !== secret) {
          throw new AppError(
            'unexpected',
            `Keystore entry ${entryName} differs from the written secret`,
          );
        }
      }
    },
  };
}
