import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Files } from '../services/files';

export function createNativeFiles(): Files {
  return {
    async pickFile() {
      // Android's picker has no MIME type for YAML.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (asset === undefined) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: asset.size ?? file.size,
        readBytes: () => file.bytes(),
      };
    },
    async shareFile({ name, mimeType, text }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    printHtml: (html) => printAsync({ html }),
  };
}
