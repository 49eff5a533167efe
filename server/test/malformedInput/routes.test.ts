import { expect, test } from 'vitest';
import { startResearchServer } from '../researchServer';
import { FEED_TOKEN } from '../testServer';
import { signInTestUser } from '../testUsers';
import { formatAsText, listMalformedCopies, MALFORMED_VALUES } from './malformedValues';
import { createExample } from './validExamples';

const BROKEN_JSON_TEXTS = ['', '{', '{"__proto__":{}}', '['.repeat(200_000) + ']'.repeat(200_000)];

/** The parameters whose generic example would not reach the route's handler, by path. */
const PARAMETER_OVERRIDES = {
  '/news': { cursor: '1.a' },
  '/etf/{symbol}': { symbol: '0050' },
};

/** Lists the routes of the OpenAPI document, so that a new route is tested without a change here. */
function listRoutes({ http }) {
  return Object.entries(http.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => {
      const bodySchema = requestBody?.content['application/json'].schema;
      const values = parameters.map(({ name, schema }) => [
        name,
        createExample(schema, PARAMETER_OVERRIDES[path], name),
      ]);
      const body = bodySchema && createExample(bodySchema);
      return { method, path, parameters: Object.fromEntries(values), body };
    }),
  );
}

function formatUrl(path, parameters) {
  const query = new URLSearchParams();
  let url = path;
  for (const [name, value] of Object.entries(parameters)) {
    const text = formatAsText(value).toWellFormed();
    if (path.includes(`{${name}}`)) url = url.replace(`{${name}}`, encodeURIComponent(text));
    else if (value !== undefined) query.set(name, text);
  }
  return `${url}?${query}`;
}

function listMalformedRequests({ path, parameters, body }) {
  const url = formatUrl(path, parameters);
  const urls = Object.keys(parameters).flatMap((name) => [
    ...MALFORMED_VALUES.map((value) => formatUrl(path, { ...parameters, [name]: value })),
    // A repeated parameter, and a percent-encoded lone surrogate.
    `${url}&${name}=1`,
    formatUrl(path, { ...parameters, [name]: 'SURROGATE' }).replace('SURROGATE', '%ED%A0%80'),
  ]);
  const payloads = body
    ? [...listMalformedCopies(body).map((copy) => JSON.stringify(copy)), ...BROKEN_JSON_TEXTS]
    : [];
  return [
    ...urls.map((malformedUrl) => ({ url: malformedUrl, payload: JSON.stringify(body) })),
    ...payloads.map((payload) => ({ url, payload })),
  ];
}

/** Signs a new VIP in, creates the record that the route's `{id}` names, and returns a sender. */
async function prepareRoute(server, route, routes) {
  const user = await signInTestUser(server, { subscription: 'vip' });
  const token = route.path.startsWith('/feed') ? FEED_TOKEN : user.token;
  const creation = routes.find(
    ({ method, path }) => method === 'post' && route.path === `${path}/{id}`,
  );
  if (creation) {
    const reply = await server.sendRequest('POST', creation.path, { token, body: creation.body });
    route.parameters.id = reply.body.id;
  }
  const headers = {
    authorization: `Bearer ${token}`,
    ...(route.body && { 'content-type': 'application/json' }),
  };
  return (request) => server.http.inject({ method: route.method, headers, ...request });
}

test("every route's example, from which its malformed requests derive, passes validation", async () => {
  const server = await startResearchServer();
  const routes = listRoutes(server);

  const refusals = [];
  for (const route of routes) {
    const sendRequest = await prepareRoute(server, route, routes);
    const url = formatUrl(route.path, route.parameters);
    const { body } = await sendRequest({ url, payload: JSON.stringify(route.body) });
    if (body.includes('"invalid_request"')) refusals.push(`${route.method} ${url}: ${body}`);
  }

  expect(routes.length).toBeGreaterThan(40);
  expect(refusals).toEqual([]);
});

test('no route answers a malformed parameter or body with a server error', async () => {
  const server = await startResearchServer();
  const routes = listRoutes(server);

  const failures = [];
  for (const route of routes) {
    const sendRequest = await prepareRoute(server, route, routes);
    for (const request of listMalformedRequests(route)) {
      const { statusCode } = await sendRequest(request);
      if (statusCode >= 500) failures.push({ method: route.method, ...request });
    }
  }

  expect(failures).toEqual([]);
}, 180_000);
