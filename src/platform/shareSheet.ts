import Share from 'react-native-share';
import type { ShareSheet } from '../types/files';
import { toFileUrl } from './fileUrl';
import { waitForModalDismissal } from './modalDismissal';

export const shareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const urls = paths.map(toFileUrl);
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    const files = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...files, type: mimeType, failOnCancel: false });
    await waitForModalDismissal();
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
