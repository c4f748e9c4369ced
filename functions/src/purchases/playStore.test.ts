import { generateKeyPairSync, sign } from 'node:crypto';
import { verifyPlayStorePurchase } from './playStore';

const storeKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const licenseKey = storeKeys.publicKey
  .export({ format: 'der', type: 'spki' })
  .toString('base64');

function buildProof(overrides: object = {}, privateKey = storeKeys.privateKey) {
  const originalJson = JSON.stringify({
    packageName: 'de.belegklar.app',
    productId: 'de.belegklar.app.premium',
    purchaseState: 0,
    purchaseToken: 'token-1',
    ...overrides,
  });
  const signature = sign(
    'sha1',
    Buffer.from(originalJson),
    privateKey,
  ).toString('base64');
  return { originalJson, signature };
}

it('returns the purchase token of a signed Premium purchase', () => {
  expect(verifyPlayStorePurchase(buildProof(), licenseKey)).toBe('token-1');
});

it.each([
  [
    'another signing key',
    buildProof(
      {},
      generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey,
    ),
  ],
  [
    'a modified originalJson',
    {
      ...buildProof({ purchaseToken: 'token-2' }),
      signature: buildProof().signature,
    },
  ],
  ['an empty signature', { ...buildProof(), signature: '' }],
  ['another package', buildProof({ packageName: 'de.other.app' })],
  ['another product', buildProof({ productId: 'de.belegklar.app.other' })],
  ['a pending payment', buildProof({ purchaseState: 4 })],
  ['no purchase token', buildProof({ purchaseToken: undefined })],
])('rejects a proof with %s', (_description, proof) => {
  expect(() => verifyPlayStorePurchase(proof, licenseKey)).toThrow(
    expect.objectContaining({
      details: { reason: 'purchase_proof_invalid' },
    }) as Error,
  );
});
