import { MAX_IMPORT_BYTES, type FileProblem } from '@hongpan/core/csv/importRows';
import type { PickedFile } from '../../files/fileService';

export type ImportSource = { text: string } | { fileProblem: FileProblem };

export async function readPickedFile(file: PickedFile): Promise<ImportSource> {
  if (file.size > MAX_IMPORT_BYTES) return { fileProblem: 'too_large' };

  const bytes = await file.arrayBuffer();
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { fileProblem: 'not_utf8' };
  }
}
