import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { createNativeFiles } from './files';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    create() {}
    write(content, { encoding }) {
      mockContentsByUri.set(this.uri, Buffer.from(content, encoding).toString());
    }
  },
}));

const mockContentsByUri = new Map();

function rejectPrinting(code: string): void {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

it('resolves when the user cancels the print dialog', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');
  await expect(createNativeFiles().printHtml('')).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');
  await expect(createNativeFiles().printHtml('')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('shares the decoded capture of a view under its name', async () => {
  jest.mocked(captureRef).mockResolvedValue(Buffer.from('PNG bytes').toString('base64'));

  await createNativeFiles().shareViewImage({ current: null }, 'session.png');

  expect(mockContentsByUri.get('file:///cache/session.png')).toBe('PNG bytes');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/session.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

it('rejects when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to snapshot view tag 7'));

  await expect(createNativeFiles().shareViewImage({ current: null }, 'a.png')).rejects.toThrow(
    'Failed to snapshot',
  );
});
