import { program } from 'commander';
import type { ExDateTerms } from '@hongpan/core/markets/dayPrices';
import { ConfigurationError, runEntryPoint } from '../configurationError';
import {
  checkExDatePrices,
  hasSameLimits,
  hasSameReference,
  type PriceCheck,
} from '../importer/checkExDatePrices';
import { readFileText, type Encoding } from '../importer/reading/inputFiles';
import { encodingOption, processInputFiles } from './processInputFiles';

function formatPrices({ reference_price, lower_limit, upper_limit }: ExDateTerms): string {
  return `${reference_price} (${lower_limit} to ${upper_limit})`;
}

function printCounts(reportName: string, checks: PriceCheck[]): void {
  const limitChecks = checks.filter((check) => check.published.upper_limit);
  const termCount = checks.filter((check) => check.hasTerms).length;
  console.log(`${reportName}: ${checks.length} rows, ${termCount} with the action's terms
  opening reference: ${checks.filter(hasSameReference).length} of ${checks.length} agree
  limits: ${limitChecks.filter(hasSameLimits).length} of ${limitChecks.length} agree`);
}

async function checkPaths(paths: string[], { encoding }: { encoding: Encoding }): Promise<void> {
  let checks: PriceCheck[] = [];
  const { rejectedCount } = await processInputFiles(paths, async (filePath) => {
    checks = checks.concat(checkExDatePrices(await readFileText(filePath, encoding)));
  });
  if (checks.length === 0) throw new ConfigurationError('Found no TWT49U or exDailyQ report.');

  const differences = checks.filter((check) => !hasSameReference(check) || !hasSameLimits(check));
  for (const { published, computed } of differences) {
    const prices = `published ${formatPrices(published)}, computed ${formatPrices(computed)}`;
    console.log(`${published.symbol} ${published.ex_date}: ${prices}`);
  }
  for (const name of new Set(checks.map((check) => check.reportName))) {
    printCounts(
      name,
      checks.filter((check) => check.reportName === name),
    );
  }
  console.log(
    `Differences: ${differences.length}, rejected files left unchecked: ${rejectedCount}`,
  );
  if (differences.length > 0) process.exitCode = 1;
}

await program
  .name('npm run check-prices --')
  .description('Compares our ex-date formulas with the prices published in TWT49U and exDailyQ.')
  .argument('<paths...>', 'report files, or directories of them')
  .addOption(encodingOption)
  .action((paths: string[], options: { encoding: Encoding }) =>
    runEntryPoint(() => checkPaths(paths, options)),
  )
  .parseAsync();
