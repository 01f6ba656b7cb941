import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { ShareSheet } from '../services/ShareSheet';

/** Hermes provides it, but React Native's types omit it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile({ fileName, mimeType, text }) {
    const { fs } = BlobUtil;
    // The cache is the only private directory that react-native-share's Android FileProvider serves.
    const directory = `${fs.dirs.CacheDir}/exports`;
    // The receiving app may read the file after `open` resolves, so it is deleted by the next export.
    if (await fs.exists(directory)) await fs.unlink(directory);
    await fs.mkdir(directory);
    const path = `${directory}/${fileName}`;
    // Passed as bytes, because iOS drops a leading byte order mark when it converts a string.
    await fs.writeFile(path, fromByteArray(new TextEncoder().encode(text)), 'base64');
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
};
