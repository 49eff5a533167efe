// `npm run issue-codes`: prints new activation codes, one a line.
import { planIdSchema, type PlanId } from '@hongpan/core/billing/billingSchemas';
import { Command, InvalidArgumentError, Option } from 'commander';
import { issueActivationCodes } from '../billing/activationCodes';
import { runEntryPoint } from '../configurationError';
import { runOnMigratedDatabase } from '../database/migrateDatabase';
import { loadSettings, settingsSchema } from '../settings';

const MAX_CODE_COUNT = 10_000;

function parseCodeCount(text: string): number {
  const codeCount = Number(text);
  if (Number.isInteger(codeCount) && codeCount >= 1 && codeCount <= MAX_CODE_COUNT)
    return codeCount;
  throw new InvalidArgumentError(`It must be a whole number from 1 to ${MAX_CODE_COUNT}.`);
}

const { plan, count } = new Command('npm run issue-codes --')
  .description('Prints single-use VIP activation codes. They cannot be shown again.')
  .addOption(
    new Option('--plan <plan>', 'the period that a code grants')
      .choices(planIdSchema.options)
      .makeOptionMandatory(),
  )
  .option('--count <count>', 'the number of codes', parseCodeCount, 1)
  .parse()
  .opts<{ plan: PlanId; count: number }>();

await runEntryPoint(async () => {
  const { DATABASE_URL } = loadSettings(settingsSchema.pick({ DATABASE_URL: true }));
  await runOnMigratedDatabase(DATABASE_URL, async (pool) => {
    const codes = await issueActivationCodes(pool, plan, count);
    console.log(codes.join('\n'));
  });
});
