import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

export interface FileService {
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareCsv(fileName: string, text: string): Promise<void>;
}

export const systemFileService: FileService = {
  async pickFile() {
    // Android's file providers give a CSV many different types, so the picker is not filtered.
    const { assets } = await getDocumentAsync();
    return assets?.[0] ? new File(assets[0].uri) : null;
  },

  async shareCsv(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
