/** What differs between the production entry point, the dev entry point and a test. */
export interface AppServices {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
}
