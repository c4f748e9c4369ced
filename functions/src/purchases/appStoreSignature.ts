import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also certifies developers. These extensions mark the
// certificates that sign App Store transactions.
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({
  x5c: z.tuple([z.base64(), z.base64(), z.base64()]),
});
const payloadSchema = z.looseObject({ signedDate: z.number() });

export function parseCertificate(base64Der: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64Der, 'base64'));
}

/** Node's X509Certificate does not expose extensions. */
function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return (
    new ParsedCertificate(certificate.toString()).getExtension(oid) !== null
  );
}

function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey)
  );
}

function isValidAt(
  { validFrom, validTo }: X509Certificate,
  time: number,
): boolean {
  return Date.parse(validFrom) <= time && time <= Date.parse(validTo);
}

/**
 * Resolves the payload of `jws`, or rejects unless its certificate chain ends
 * at `trustedRoot`. The root inside `jws` is ignored.
 */
export async function verifyAppStoreSignature(
  jws: string,
  trustedRoot: X509Certificate,
): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const leaf = parseCertificate(x5c[0]);
  const intermediate = parseCertificate(x5c[1]);
  if (
    !isIssuedBy(intermediate, trustedRoot) ||
    !isIssuedBy(leaf, intermediate)
  ) {
    throw new Error('x5c does not chain to trustedRoot.');
  }
  if (
    !hasExtension(leaf, LEAF_OID) ||
    !hasExtension(intermediate, INTERMEDIATE_OID)
  ) {
    throw new Error('x5c lacks the App Store extensions.');
  }

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = payloadSchema.parse(decodeJwt(jws));
  // A purchase stays valid after its certificates expire.
  const chain = [leaf, intermediate, trustedRoot];
  if (!chain.every(certificate => isValidAt(certificate, payload.signedDate))) {
    throw new Error('A certificate in x5c was not valid at signedDate.');
  }
  return payload;
}
