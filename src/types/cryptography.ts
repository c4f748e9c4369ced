/** An opaque Web Crypto key. */
type CryptographyKey = object;

interface AesGcmParameters {
  name: 'AES-GCM';
  iv: Uint8Array;
  additionalData: Uint8Array;
}

export type DerivationParameters =
  | { name: 'PBKDF2'; hash: 'SHA-512'; salt: Uint8Array; iterations: number }
  | { name: 'HKDF'; hash: 'SHA-256'; salt: Uint8Array; info: Uint8Array };

/** The subset of Web Crypto that the app uses. */
export interface Cryptography {
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array;
  subtle: {
    importKey(
      format: 'raw',
      keyBytes: Uint8Array,
      algorithm: { name: 'AES-GCM' | 'PBKDF2' | 'HKDF' },
      isExtractable: false,
      usages: ('encrypt' | 'decrypt' | 'deriveBits')[],
    ): Promise<CryptographyKey>;
    encrypt(
      parameters: AesGcmParameters,
      key: CryptographyKey,
      plaintext: Uint8Array,
    ): Promise<ArrayBuffer>;
    decrypt(
      parameters: AesGcmParameters,
      key: CryptographyKey,
      ciphertext: Uint8Array,
    ): Promise<ArrayBuffer>;
    deriveBits(
      parameters: DerivationParameters,
      key: CryptographyKey,
      bitCount: number,
    ): Promise<ArrayBuffer>;
  };
}
