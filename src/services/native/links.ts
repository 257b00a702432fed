import { Linking, Platform, Share } from 'react-native';
import type { LinkService } from '..';

export const links: LinkService = {
  openUrl: url => Linking.openURL(url),
  async shareUrl(url, text) {
    // Android ignores `url`. iOS shows a preview of it in the sheet.
    await Share.share(
      Platform.OS === 'ios'
        ? { message: text, url }
        : { message: `${text}\n${url}` },
    );
  },
  openSettings: () => Linking.openSettings(),
};
