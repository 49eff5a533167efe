import type { FastifyReply } from 'fastify';

/** Sends bytes that are already JSON, which a reply typed by its schema would not accept. */
export function sendJson(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
