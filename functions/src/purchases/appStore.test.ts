import {
  type CertificateChain,
  createCertificateChain,
  signPayload,
} from '../../test/appStoreSigning';
import { type AppStoreSettings, verifyAppStorePurchase } from './appStore';

const REFUSAL = { details: { reason: 'purchase_proof_invalid' } };

const PAYLOAD = {
  bundleId: 'de.belegklar.app',
  productId: 'de.belegklar.app.premium',
  environment: 'Production',
  originalTransactionId: '1000',
  transactionId: '1001',
  signedDate: Date.parse('2021-06-01'),
};

let trustedChain: CertificateChain;
let untrustedChain: CertificateChain;

function verifyTransaction(
  transaction: string,
  overrides: Partial<AppStoreSettings> = {},
): Promise<string> {
  return verifyAppStorePurchase(transaction, {
    rootCertificate: trustedChain.root.base64Der,
    isSandboxAccepted: true,
    ...overrides,
  });
}

beforeAll(async () => {
  trustedChain = await createCertificateChain();
  untrustedChain = await createCertificateChain();
});

it.each([
  ['Production', 'Production:1000'],
  ['Sandbox', 'Sandbox:1000'],
])(
  'identifies a %s purchase by its original transaction',
  async (environment, expectedId) => {
    const transaction = await signPayload(
      { ...PAYLOAD, environment },
      trustedChain,
    );

    await expect(verifyTransaction(transaction)).resolves.toBe(expectedId);
  },
);

it('rejects a sandbox purchase when isSandboxAccepted is false', async () => {
  const transaction = await signPayload(
    { ...PAYLOAD, environment: 'Sandbox' },
    trustedChain,
  );

  await expect(
    verifyTransaction(transaction, { isSandboxAccepted: false }),
  ).rejects.toMatchObject(REFUSAL);
});

it.each([
  ['another bundle', { bundleId: 'de.other.app' }],
  ['another product', { productId: 'de.belegklar.app.other' }],
  ['a revocation', { revocationDate: Date.parse('2021-05-01') }],
  ['the Xcode environment', { environment: 'Xcode' }],
  ['no originalTransactionId', { originalTransactionId: undefined }],
  [
    'a signedDate before the validity period',
    { signedDate: Date.parse('2019-06-01') },
  ],
  [
    'a signedDate after the validity period',
    { signedDate: Date.parse('2022-06-01') },
  ],
])('rejects a transaction with %s', async (_description, overrides) => {
  const transaction = await signPayload(
    { ...PAYLOAD, ...overrides },
    trustedChain,
  );

  await expect(verifyTransaction(transaction)).rejects.toMatchObject(REFUSAL);
});

it('rejects a chain that ends at its own root', async () => {
  const transaction = await signPayload(PAYLOAD, untrustedChain);

  await expect(verifyTransaction(transaction)).rejects.toMatchObject(REFUSAL);
});

it('rejects a leaf that the intermediate did not sign', async () => {
  const transaction = await signPayload(PAYLOAD, {
    ...trustedChain,
    leaf: untrustedChain.leaf,
  });

  await expect(verifyTransaction(transaction)).rejects.toMatchObject(REFUSAL);
});

it("rejects a signature from a key other than the leaf's", async () => {
  const leaf = {
    ...trustedChain.leaf,
    privateKey: untrustedChain.leaf.privateKey,
  };
  const transaction = await signPayload(PAYLOAD, { ...trustedChain, leaf });

  await expect(verifyTransaction(transaction)).rejects.toMatchObject(REFUSAL);
});

it.each([
  { leafOid: '1.2.3.4' },
  { intermediateOid: '1.2.3.4' },
  { isIntermediateAuthority: false },
])('rejects a chain under the trusted root with %j', async chainOptions => {
  const chain = await createCertificateChain(chainOptions);
  const transaction = await signPayload(PAYLOAD, chain);

  await expect(
    verifyTransaction(transaction, { rootCertificate: chain.root.base64Der }),
  ).rejects.toMatchObject(REFUSAL);
});

it.each(['', 'a.b.c', 'fake-purchase:1'])(
  'rejects the malformed transaction "%s"',
  async transaction => {
    await expect(verifyTransaction(transaction)).rejects.toMatchObject(REFUSAL);
  },
);
