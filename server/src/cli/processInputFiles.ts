import { Option } from 'commander';
import { formatRejection } from '../importer/formatOutcome';
import { ImportError } from '../importer/importError';
import { ENCODINGS, listFiles } from '../importer/reading/inputFiles';

export const encodingOption = new Option('--encoding <name>', 'the encoding of every file')
  .choices(ENCODINGS)
  .default('utf-8');

/** Runs `processFile` on each file under `paths`. A rejected file is reported and stops no other. */
export async function processInputFiles(
  paths: string[],
  processFile: (filePath: string) => Promise<void>,
): Promise<{ fileCount: number; rejectedCount: number }> {
  // npm runs a script in the repository's root, and INIT_CWD is where the user typed the paths.
  process.chdir(process.env.INIT_CWD ?? '.');

  const filePaths = await listFiles(paths);
  let rejectedCount = 0;
  for (const filePath of filePaths) {
    try {
      await processFile(filePath);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      console.error(formatRejection(filePath, error));
      rejectedCount++;
    }
  }
  return { fileCount: filePaths.length, rejectedCount };
}
