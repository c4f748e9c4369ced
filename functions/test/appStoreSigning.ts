import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(0x05, 0x00);

interface Certificate {
  subject: string;
  base64Der: string;
  privateKey: CryptoKey;
}

export interface CertificateChain {
  root: Certificate;
  intermediate: Certificate;
  leaf: Certificate;
}

/** Valid in 2020 and 2021. Self-signed when `issuer` is omitted. */
async function createCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: Certificate,
): Promise<Certificate> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(
    KEY_ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2022-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: KEY_ALGORITHM,
    extensions,
  });
  return { subject, base64Der: certificate.toString('base64'), privateKey };
}

/** By default, a chain with the structure of the App Store's, under a new root. */
export async function createCertificateChain({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  isIntermediateAuthority = true,
} = {}): Promise<CertificateChain> {
  const root = await createCertificate('CN=Root', [
    new BasicConstraintsExtension(true),
  ]);
  const intermediate = await createCertificate(
    'CN=Intermediate',
    [
      new BasicConstraintsExtension(isIntermediateAuthority),
      new Extension(intermediateOid, false, DER_NULL),
    ],
    root,
  );
  const leaf = await createCertificate(
    'CN=Leaf',
    [new Extension(leafOid, false, DER_NULL)],
    intermediate,
  );
  return { root, intermediate, leaf };
}

/** Resolves a compact JWS. */
export function signPayload(
  payload: object,
  { leaf, intermediate, root }: CertificateChain,
): Promise<string> {
  const x5c = [leaf, intermediate, root].map(({ base64Der }) => base64Der);
  return new CompactSign(Buffer.from(JSON.stringify(payload)))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(leaf.privateKey);
}
