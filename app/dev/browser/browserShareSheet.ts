import type { ShareSheet } from '../../src/services/ShareSheet';

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
    link.download = fileName;
    link.click();
  },
};
