import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ImportError } from '../importError';

const MAX_FILE_MEGABYTES = 256;

export const ENCODINGS = ['utf-8', 'big5', 'utf-16'] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** Replaces each directory with the files under it, by name. Hidden files are left out. */
export async function listFiles(inputPaths: string[]): Promise<string[]> {
  const filePaths: string[] = [];
  for (const inputPath of inputPaths) {
    // A path that is no readable directory stays in the list, and readFileText reports its error.
    const names = await readdir(inputPath).catch(() => null);
    const childPaths = names
      ?.filter((name) => !name.startsWith('.'))
      .map((name) => path.join(inputPath, name));
    filePaths.push(...(childPaths ? await listFiles(childPaths.sort()) : [inputPath]));
  }
  return filePaths;
}

export async function readFileText(filePath: string, encoding: Encoding): Promise<string> {
  const { size } = await stat(filePath).catch(rejectUnreadableFile);
  if (size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new ImportError(`the file exceeds the limit of ${MAX_FILE_MEGABYTES} MB; split it`);
  }
  const bytes = await readFile(filePath).catch(rejectUnreadableFile);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    const advice =
      encoding === 'utf-8' ? 'for a Big5 file, add --encoding big5' : 'omit --encoding';
    throw new ImportError(`the file is truncated or not valid ${encoding}; ${advice}`);
  }
}

function rejectUnreadableFile(error: Error): never {
  throw new ImportError(`the file cannot be read (${error.message})`);
}
