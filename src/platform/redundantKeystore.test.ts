import { createRedundantKeystore } from './redundantKeystore';

const READ_ERROR = new Error('decryption failed');

function createKeystore(entries: Record<string, string | Error>) {
  return createRedundantKeystore({
    getSecret(name) {
      const entry = entries[name] ?? null;
      return entry instanceof Error
        ? Promise.reject(entry)
        : Promise.resolve(entry);
    },
    setSecret(name, secret) {
      entries[name] = secret;
      return Promise.resolve();
    },
  });
}

describe('setSecret', () => {
  it('writes two entries', async () => {
    const entries = {};

    await createKeystore(entries).setSecret('key', 'abc');

    expect(entries).toEqual({ 'key.primary': 'abc', 'key.secondary': 'abc' });
  });

  it('rejects when an entry does not read back', async () => {
    const keystore = createRedundantKeystore({
      getSecret: () => Promise.resolve(null),
      setSecret: () => Promise.resolve(),
    });

    await expect(keystore.setSecret('key', 'abc')).rejects.toThrow('differs');
  });
});

describe('getSecret', () => {
  it('resolves null when neither entry exists', async () => {
    await expect(createKeystore({}).getSecret('key')).resolves.toBeNull();
  });

  it('reads the secondary entry when the primary is missing', async () => {
    const keystore = createKeystore({ 'key.secondary': 'abc' });

    await expect(keystore.getSecret('key')).resolves.toBe('abc');
  });

  it('reads the secondary entry when the primary is unreadable', async () => {
    const keystore = createKeystore({
      'key.primary': READ_ERROR,
      'key.secondary': 'abc',
    });

    await expect(keystore.getSecret('key')).resolves.toBe('abc');
  });

  it.each(['key.primary', 'key.secondary'])(
    'rejects when %s is unreadable and the other entry is missing',
    async entryName => {
      const keystore = createKeystore({ [entryName]: READ_ERROR });

      await expect(keystore.getSecret('key')).rejects.toBe(READ_ERROR);
    },
  );
});
