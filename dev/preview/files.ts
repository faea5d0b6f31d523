import { captureRef } from 'react-native-view-shot';

import type { Files, PickedFile, StreamedFile, TextFile } from '@/services/files';
import { collectTextFile, createFakeFiles } from '../fakes/files';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (file === undefined) return resolve(null);
      resolve({
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    };
    input.click();
  });
}

function downloadUrl(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

function downloadFile({ name, mimeType, text }: TextFile): void {
  downloadUrl(URL.createObjectURL(new Blob([text], { type: mimeType })), name);
}

/** Picks files with the browser's picker, and downloads what the phone would share or print. */
export function createPreviewFiles() {
  const fakeFiles = createFakeFiles();

  async function shareFile(file: TextFile): Promise<void> {
    await fakeFiles.shareFile(file);
    downloadFile(file);
  }

  const shareViewImage: Files['shareViewImage'] = async (view, name) => {
    await fakeFiles.shareViewImage(view, name);
    downloadUrl(await captureRef(view, { format: 'png', result: 'data-uri' }), name);
  };

  return {
    ...fakeFiles,
    shareViewImage,
    pickFile,
    shareFile,
    shareStreamedFile: async (file: StreamedFile) => shareFile(await collectTextFile(file)),
    async printHtml(html: string) {
      await fakeFiles.printHtml(html);
      downloadFile({ name: 'print.html', mimeType: 'text/html', text: html });
    },
  };
}
