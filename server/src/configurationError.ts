/** A failure that the operator can fix. Its message says how, so no stack trace is printed. */
export class ConfigurationError extends Error {}

/** Runs an entry point, and exits with status 1 and one message on a ConfigurationError. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
