import { printAsync } from 'expo-print';

import { createNativeFiles } from './files';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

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
