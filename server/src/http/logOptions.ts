import type { FastifyError, FastifyRequest } from 'fastify';

export const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

/** An SMTP server quotes the recipient in its refusal. */
function redactEmails(text: string | undefined): string {
  return String(text).replace(/[^\s<>()/@]{1,64}@[\w-]+(\.[\w-]+)+/g, '[email]');
}

/** Each serializer lists its fields, so that no header, query, body or row is logged. */
export function createLogOptions(level: LogLevel) {
  return {
    level,
    serializers: {
      msg: redactEmails,
      req: ({ method, url }: FastifyRequest) => ({ method, url: url.split('?')[0] }),
      err: ({ name, code, message, stack }: FastifyError) => ({
        type: name,
        code,
        message: redactEmails(message),
        stack: redactEmails(stack),
      }),
    },
  };
}
