import { symbolSchema } from '@hongpan/core/instruments/symbols';
import { z } from 'zod';

const QUERY_PARAMETER_SCHEMAS = {
  first: symbolSchema,
  second: symbolSchema,
  tab: z.enum(['list', 'history']),
};

/** Removes unknown, repeated and invalid query parameters, which would become route parameters. */
export function sanitizeLink(link: string): string {
  const [path = '', query] = link.split('?');
  const parameters = new URLSearchParams(query);
  const validParameters = new URLSearchParams();
  for (const [name, schema] of Object.entries(QUERY_PARAMETER_SCHEMAS)) {
    const value = schema.safeParse(parameters.get(name)).data;
    if (value) validParameters.set(name, value);
  }
  const validQuery = validParameters.toString();
  return validQuery ? `${path}?${validQuery}` : path;
}
