import { z } from 'zod';

const MIN_CHARACTER_COUNT = 10;

/** Counts the code points of the NFC form, from which the key is derived. */
export const passphraseSchema = z
  .string()
  .normalize('NFC')
  .refine(
    text => Array.from(text).length >= MIN_CHARACTER_COUNT,
    'passphrase_too_short',
  );

export const confirmedPassphraseSchema = z
  .object({
    passphrase: passphraseSchema,
    confirmation: z.string().normalize('NFC'),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    error: 'passphrase_mismatch',
  });
