/** Creates each of `rules` for `account` on the dev server, in order. */
export async function createAlerts(api, { token }, ...rules) {
  for (const body of rules) await api.sendRequest('POST', '/alerts', { token, body });
}

export async function countUnacknowledged(api, { token }) {
  const path = '/notifications?unacknowledged_only=true';
  return (await api.sendRequest('GET', path, { token })).items.length;
}
