import {Platform, Share} from 'react-native';
import FileShare from 'react-native-share';

import type {ShareSheet} from '@/services/ShareSheet';

import {convertPathToUri} from './fileUris';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({message: text});
  },

  async shareFiles(filePaths, text) {
    const urls = filePaths.map(convertPathToUri);
    const {success} = await FileShare.open({
      // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 ? {url: urls[0]} : {urls}),
      message: text,
      failOnCancel: false,
    });
    // On Android, `success` is the receiving app's result code, which defaults to cancelled.
    if (Platform.OS === 'android') {
      return 'unconfirmed';
    }
    return success ? 'completed' : 'cancelled';
  },
};
