import { shareAsync } from 'expo-sharing';
import { saveCsv } from '@/lib/platform/save-csv';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent: string, name: string) => ({
    uri: `${parent}/${name}`,
    exists: mockFiles.size > 0,
    delete: () => mockFiles.clear(),
  })),
  File: jest.fn((directory: { uri: string }, name: string) => {
    const uri = `${directory.uri}/${name}`;
    return { uri, create: jest.fn(), write: (bytes: Uint8Array) => mockFiles.set(uri, bytes) };
  }),
}));

test('a phone shares a file that keeps its byte-order mark', async () => {
  await saveCsv(new Blob(['\uFEFFa']), 'loans.csv');

  const uri = 'file:///cache/exports/loans.csv';
  expect(mockFiles.get(uri)).toEqual(Uint8Array.of(0xef, 0xbb, 0xbf, 0x61));
  expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' }));
});

test('a phone keeps only the latest export', async () => {
  await saveCsv(new Blob(['a']), 'loans.csv');
  await saveCsv(new Blob(['b']), 'journal.csv');

  expect([...mockFiles.keys()]).toEqual(['file:///cache/exports/journal.csv']);
});
