/** Shares one backend among all calls. A failed attempt is not cached. */
export function memoizeConnector<Backend>(
  connectBackend: () => Promise<Backend>,
): () => Promise<Backend> {
  let backend: Promise<Backend> | null = null;
  return () => {
    backend ??= connectBackend().catch((error: unknown) => {
      backend = null;
      throw error;
    });
    return backend;
  };
}
