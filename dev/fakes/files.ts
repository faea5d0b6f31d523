import type { Files, PickedFile, StreamedFile, TextFile } from '@/services/files';

export async function collectTextFile({
  name,
  mimeType,
  writeContent,
}: StreamedFile): Promise<TextFile> {
  const decoder = new TextDecoder();
  let text = '';
  await writeContent((chunk) => {
    text += decoder.decode(chunk, { stream: true });
  });
  return { name, mimeType, text };
}

/** Records what is shared or printed. The picker returns the file given to `setPickedFile`. */
export function createFakeFiles() {
  const sharedFiles: TextFile[] = [];
  const sharedImageNames: string[] = [];
  const sharedTexts: string[] = [];
  const printedPages: string[] = [];
  let pickedFile: PickedFile | null = null;

  const files: Files = {
    pickFile: async () => pickedFile,
    shareFile: async (file) => void sharedFiles.push(file),
    shareStreamedFile: async (file) => void sharedFiles.push(await collectTextFile(file)),
    shareViewImage: async (_view, name) => void sharedImageNames.push(name),
    shareText: async (text) => void sharedTexts.push(text),
    printHtml: async (html) => void printedPages.push(html),
  };
  return {
    ...files,
    setPickedFile(name: string, content: string | Uint8Array) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pickedFile = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    getSharedFiles: () => [...sharedFiles],
    getSharedImageNames: () => [...sharedImageNames],
    getSharedTexts: () => [...sharedTexts],
    getPrintedPages: () => [...printedPages],
  };
}
