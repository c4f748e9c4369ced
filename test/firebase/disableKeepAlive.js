// The emulators close an idle connection after a few seconds. When loading
// modules blocks the event loop for longer, Node reuses that closed connection
// and the request fails.
const nativeFetch = globalThis.fetch;

globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return nativeFetch(url, { ...options, headers });
};
