import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { createLogOptions } from './logOptions';

function createLoggingServer(level) {
  const lines = [];
  const stream = { write: (line) => lines.push(line) };
  return { http: Fastify({ logger: { ...createLogOptions(level), stream } }), lines };
}

test("removes an email address from an error's message and properties", () => {
  const { http, lines } = createLoggingServer('warn');
  const error = new Error('550 <mei@example.com> is unknown');

  http.log.error(Object.assign(error, { rejected: ['mei@example.com'] }));

  expect(JSON.parse(lines[0]).err.message).toBe('550 <[email]> is unknown');
  expect(lines[0]).not.toContain('mei@');
});

test("removes an email address from a job's failure message", () => {
  const { http, lines } = createLoggingServer('warn');

  http.log.error('Failed task 1: mei@example.com was refused');

  expect(JSON.parse(lines[0]).msg).toBe('Failed task 1: [email] was refused');
});

test('logs a request without its query', async () => {
  const { http, lines } = createLoggingServer('info');
  http.get('/search', () => []);

  await http.inject('/search?q=tsmc');

  expect(JSON.parse(lines[0]).req).toEqual({ method: 'GET', url: '/search' });
});
