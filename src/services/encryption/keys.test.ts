import { pbkdf2Sync, webcrypto } from 'node:crypto';
import { toHex } from '@exodus/bytes/hex.js';
import { derivePassphraseKey, deriveSubkey } from './keys';

describe('derivePassphraseKey', () => {
  it.each(['NFC', 'NFD'])(
    'derives PBKDF2-SHA512 of the NFC form from %s input',
    async form => {
      const salt = new Uint8Array(16);

      const key = await derivePassphraseKey(webcrypto, 'grün'.normalize(form), {
        salt,
        iterationCount: 10,
      });

      expect(toHex(key)).toBe(
        pbkdf2Sync('gr\u00fcn', salt, 10, 32, 'sha512').toString('hex'),
      );
    },
  );
});

describe('deriveSubkey', () => {
  const secret = new Uint8Array(22).fill(0x0b);

  it('matches test case 3 of RFC 5869', async () => {
    expect(toHex(await deriveSubkey(webcrypto, secret, ''))).toBe(
      '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d',
    );
  });

  it('derives another key for another label', async () => {
    expect(await deriveSubkey(webcrypto, secret, 'first')).not.toEqual(
      await deriveSubkey(webcrypto, secret, 'second'),
    );
  });
});
