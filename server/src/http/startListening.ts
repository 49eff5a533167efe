import { ConfigurationError } from '../configurationError';
import type { HttpServer } from './createHttpServer';

/** Returns the server's URL. Throws a ConfigurationError if the address is unavailable. */
export function startListening(http: HttpServer, host: string, port: number): Promise<string> {
  return http.listen({ host, port }).catch(({ message }: Error) => {
    throw new ConfigurationError(`Cannot listen (${message}). Set another HOST or PORT.`);
  });
}
