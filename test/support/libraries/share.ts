import {posix} from 'node:path';
import {bytesAt, CachesDirectoryPath} from './fs';
import {perTest} from './perTest';

export const shareSheet = perTest(() => ({
  userCancels: false,
  sent: [] as {name: string; mimeType: string; text: string}[],
}));

export default {
  async open({url = '', type = '', failOnCancel = true}) {
    // Both systems parse the address as a URL, in which # and ? end the path.
    const path = decodeURIComponent(/^file:\/\/([^#?]*)/.exec(url)?.[1] ?? '');
    if (!path.startsWith(`${CachesDirectoryPath}/`)) {
      throw new Error(`Failed to find configured root that contains ${url}`);
    }
    const text = bytesAt(path).toString();
    if (!shareSheet.userCancels) {
      shareSheet.sent.push({name: posix.basename(path), mimeType: type, text});
    } else if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: !shareSheet.userCancels};
  },
};
