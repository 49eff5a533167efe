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

/** Leaves every request without a reply, until the test ends. */
export function suspendRequests() {
  globalThis.fetch = () => new Promise(() => undefined);
}

/** Returns a list to which each later request adds its `path` and the promise of its `response`. */
export function recordRequests() {
  const requests = [];
  globalThis.fetch = (url, options) => {
    const response = globalThis.nodeFetch(url, options);
    requests.push({ path: new URL(url).pathname, response });
    return response;
  };
  return requests;
}

afterEach(restoreRequests);
