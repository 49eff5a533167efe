import { program } from 'commander';
import { createAlertObserver } from '../alerts/alertObserver';
import { systemClock } from '../clock';
import { ConfigurationError, runEntryPoint } from '../configurationError';
import { runOnMigratedDatabase } from '../database/migrateDatabase';
import { formatSummary } from '../importer/formatOutcome';
import { importFile, type ImportOptions } from '../importer/importFile';
import { loadSettings, settingsSchema } from '../settings';
import { encodingOption, processInputFiles } from './processInputFiles';
import { showProgress } from './showProgress';

async function importPaths(paths: string[], options: ImportOptions): Promise<void> {
  const settings = loadSettings(settingsSchema.pick({ DATABASE_URL: true }));
  await runOnMigratedDatabase(settings.DATABASE_URL, async (pool) => {
    const context = { pool, clock: systemClock, tickObservers: [createAlertObserver(systemClock)] };
    const { fileCount, rejectedCount } = await processInputFiles(paths, async (filePath) => {
      const file = await showProgress(filePath, (onProgress) =>
        importFile(context, filePath, { ...options, onProgress }),
      );
      console.log(formatSummary(filePath, file));
    });
    if (fileCount === 0) throw new ConfigurationError(`Found no file in ${paths.join(', ')}.`);

    console.log(`Files imported: ${fileCount - rejectedCount}, rejected: ${rejectedCount}`);
    if (rejectedCount > 0) process.exitCode = 1;
  });
}

await program
  .name('npm run import --')
  .description('Imports exchange reports, CSV tables and news feeds. See docs/market-data.md.')
  .argument('<paths...>', 'files, or directories of them')
  .addOption(encodingOption)
  .option('--symbol <symbol>', 'the symbol of a table that has no symbol column')
  .showHelpAfterError()
  .action((paths: string[], options: ImportOptions) =>
    runEntryPoint(() => importPaths(paths, options)),
  )
  .parseAsync();
