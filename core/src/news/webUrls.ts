// Node and Expo both provide this global, but core is compiled with the types of neither.
declare const URL: new (url: string, baseUrl?: string) => { protocol: string; href: string };

const WEB_PROTOCOLS = ['http:', 'https:'];

/** Returns `url` as an absolute URL, or null unless that is a valid http or https URL. */
export function resolveWebUrl(url: string, baseUrl?: string): string | null {
  try {
    const { protocol, href } = new URL(url, baseUrl);
    return WEB_PROTOCOLS.includes(protocol) ? href : null;
  } catch {
    return null;
  }
}
