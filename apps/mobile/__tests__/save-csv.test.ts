import { shareAsync } from 'expo-sharing';
import { saveCsv } from '@/lib/platform/save-csv';
import { fakeFiles } from './support/fake-file-system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock(
  'expo-file-system',
  () => jest.requireActual('./support/fake-file-system').fakeFileSystem,
);

test('a phone shares a file that keeps its byte-order mark', async () => {
  await saveCsv(new Blob(['\uFEFFa']), 'loans.csv');

  const uri = 'file:///cache/exports/loans.csv';
  expect(fakeFiles.get(uri)).toEqual(Uint8Array.of(0xef, 0xbb, 0xbf, 0x61));
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
});

test('a phone keeps only the latest export', async () => {
  await saveCsv(new Blob(['a']), 'loans.csv');
  await saveCsv(new Blob(['b']), 'journal.csv');

  expect([...fakeFiles.keys()]).toEqual(['file:///cache/exports/journal.csv']);
});
