import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { ShareSheet } from '../services/ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, text }) {
    const { fs } = BlobUtil;
    // The cache is the only private directory that react-native-share's Android FileProvider serves.
    const directory = `${fs.dirs.CacheDir}/exports`;
    // The receiving app may read the file after `open` resolves, so it is deleted by the next export.
    if (await fs.exists(directory)) await fs.unlink(directory);
    await fs.mkdir(directory);
    const path = `${directory}/${fileName}`;
    await fs.writeFile(path, text, 'utf8');
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
};
