import { memoizeConnector } from './memoizeConnector';

it('resolves the same backend for concurrent calls', async () => {
  const connectBackend = memoizeConnector(() => Promise.resolve({}));

  const [first, second] = await Promise.all([
    connectBackend(),
    connectBackend(),
  ]);

  expect(second).toBe(first);
});

it('connects again after a failed attempt', async () => {
  const connectBackend = memoizeConnector(
    jest
      .fn<Promise<string>, []>()
      .mockRejectedValueOnce(new Error('Import failed.'))
      .mockResolvedValue('backend'),
  );
  await expect(connectBackend()).rejects.toThrow();

  await expect(connectBackend()).resolves.toBe('backend');
});
