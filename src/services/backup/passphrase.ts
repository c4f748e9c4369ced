import { z } from 'zod/v3';
import { nfcTextSchema } from '../../domain/validation';

const MIN_CHARACTER_COUNT = 10;

/** Counts the code points of the NFC form, from which the key is derived. */
export const passphraseSchema = nfcTextSchema.refine(
  text => Array.from(text).length >= MIN_CHARACTER_COUNT,
  'passphrase_too_short',
);

export const confirmedPassphraseSchema = z
  .object({
    passphrase: passphraseSchema,
    confirmation: nfcTextSchema,
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    message: 'passphrase_mismatch',
  });
