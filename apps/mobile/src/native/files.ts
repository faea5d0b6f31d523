import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { type Files, FileWriteError, type StreamedFile } from '@/services/files';

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

function createCacheFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file;
}

async function writeFile(file: File, writeContent: StreamedFile['writeContent']): Promise<void> {
  const handle = file.open();
  try {
    await writeContent((chunk) => {
      try {
        handle.writeBytes(chunk);
      } catch (cause) {
        throw new FileWriteError(`cannot append ${chunk.length} bytes to ${file.name}`, { cause });
      }
    });
  } finally {
    handle.close();
  }
}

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
      const file = createCacheFile(name);
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    async shareStreamedFile({ name, mimeType, writeContent }) {
      const file = createCacheFile(name);
      try {
        await writeFile(file, writeContent);
      } catch (error) {
        file.delete();
        throw error;
      }
      await shareAsync(file.uri, { mimeType });
    },
    async shareViewImage(view, name) {
      // A temporary file of view-shot has a random name, which the recipient would see.
      const base64 = await captureRef(view, { format: 'png', result: 'base64' });
      const file = createCacheFile(name);
      file.write(base64, { encoding: 'base64' });
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    async printHtml(html) {
      try {
        await printAsync({ html });
      } catch (error) {
        if (!isPrintCancellation(error)) throw error;
      }
    },
  };
}
