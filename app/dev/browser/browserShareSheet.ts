import type { ShareSheet } from '../../src/services/ShareSheet';

/** Copies a text to the clipboard, and downloads a file. */
export const browserShareSheet: ShareSheet = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
    link.download = fileName;
    link.click();
  },
};
