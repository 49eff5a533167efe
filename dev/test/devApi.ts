/** Returns a client with which a screen or end-to-end test controls the dev server at `url`. */
export function createDevApi(url) {
  async function sendRequest(method, path, { body, token } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  return {
    url,
    sendRequest,
    setPrice: (symbol, last) => sendRequest('POST', '/dev/price', { body: { symbol, last } }),
  };
}
