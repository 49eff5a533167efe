export function restoreRequests() {
  globalThis.fetch = globalThis.nodeFetch;
}

/** Answers each request whose URL contains `path` with `getReply()`, until the test ends. */
export function stubReplies(path, getReply) {
  globalThis.fetch = async (url, options) =>
    url.includes(path) ? Response.json(getReply()) : globalThis.nodeFetch(url, options);
}

/** Rejects each request whose URL contains `path`, until the test ends. */
export function failRequests(path) {
  stubReplies(path, () => {
    throw new TypeError('fetch failed');
  });
}

afterEach(restoreRequests);
