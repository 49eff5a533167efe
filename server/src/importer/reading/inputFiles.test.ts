import { truncate } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createInputDirectory } from '../../../test/importFixtures';
import { listFiles, readFileText } from './inputFiles';

const BIG5_BYTES = Buffer.from([0xa4, 0xa4, 0xa4, 0xe5]);

test('decodes a Big5 file', async () => {
  const directory = await createInputDirectory({ 'a.csv': BIG5_BYTES });

  expect(await readFileText(`${directory}/a.csv`, 'big5')).toBe('中文');
});

test('names the Big5 option when a file is not UTF-8', async () => {
  const directory = await createInputDirectory({ 'a.csv': BIG5_BYTES });

  await expect(readFileText(`${directory}/a.csv`, 'utf-8')).rejects.toThrow('--encoding big5');
});

test('removes a byte order mark', async () => {
  const directory = await createInputDirectory({ 'a.json': '\uFEFF[]' });

  expect(await readFileText(`${directory}/a.json`, 'utf-8')).toBe('[]');
});

test('rejects a file over the size limit', async () => {
  const directory = await createInputDirectory({ 'a.csv': '' });
  await truncate(`${directory}/a.csv`, 256 * 2 ** 20 + 1);

  await expect(readFileText(`${directory}/a.csv`, 'utf-8')).rejects.toThrow('limit of 256 MB');
});

test("lists a directory's files without the hidden ones", async () => {
  const directory = await createInputDirectory({ 'b.csv': '', 'a.json': '', '.DS_Store': '' });

  expect(await listFiles([directory])).toEqual([`${directory}/a.json`, `${directory}/b.csv`]);
});
