import { printAsync } from 'expo-print';
import { expect, test, vi } from 'vitest';
import { phoneDocuments } from './phone';

vi.mock('expo-print', () => ({ printAsync: vi.fn() }));
vi.mock('expo-clipboard', () => ({}));
vi.mock('expo-document-picker', () => ({}));
vi.mock('expo-file-system', () => ({}));
vi.mock('react-native-share', () => ({}));

test("closing iOS's print dialog is not an error", async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(phoneDocuments.printHtml('')).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(phoneDocuments.printHtml('')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
