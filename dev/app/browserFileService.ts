import type { FileService } from '@hongpan/mobile/src/files/fileService';

/** Stands in for the document picker with a file input, and for the share sheet with a download. */
export const browserFileService: FileService = {
  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ?? null);
      input.oncancel = () => resolve(null);
      input.click();
    });
  },

  shareCsv(fileName, text) {
    const link = document.createElement('a');
    link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(text)}`;
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
};
