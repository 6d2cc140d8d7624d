import type { SignedAgreement } from '@ponleu/contract';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AgreementScreen } from '@/components/offer/agreement-screen';
import { saveAgreementPdf } from '@/lib/application/agreement-pdf';
import { renderInApp } from './support/render';

const mockDeleteDirectory = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/font.ttf' }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...segments) => ({
    exists: true,
    delete: () => mockDeleteDirectory(segments.join('/')),
  })),
  File: jest.fn((uri) => ({
    uri,
    base64: async () => 'Rk9OVA==',
    rename(name: string) {
      this.uri = this.uri.replace(/[^/]+$/, name);
    },
  })),
}));

const AGREEMENT: SignedAgreement = {
  language: 'km',
  text: 'កិច្ចសន្យាគំរូ\nអ្នកខ្ចី SAMPLE DARA\n\n1. ប្រាក់កម្ចី\n$40.00',
  sha256: 'ab'.repeat(32),
  signedName: 'SAMPLE DARA',
  signedAt: '2027-01-11T18:30:00.000Z',
  paymentRef: 'SAMP1E00',
};

async function getPrintedHtml(overrides: Partial<SignedAgreement> = {}) {
  await saveAgreementPdf({ ...AGREEMENT, ...overrides });
  return jest.mocked(printToFileAsync).mock.calls[0][0].html;
}

async function pressSavePdf() {
  renderInApp(<AgreementScreen loanId="loan-1" />, {
    api: { callRoute: jest.fn().mockResolvedValue(AGREEMENT) },
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Save as PDF' }));
}

test('Save as PDF shares a file named after the reference', async () => {
  await pressSavePdf();
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Print/ponleu-agreement-SAMP1E00.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    }),
  );
});

test('a failure to print is shown', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left on device'));
  await pressSavePdf();
  expect(await screen.findByText(/We could not make the PDF/)).toBeOnTheScreen();
});

test('the previous PDF is deleted before the next is written', async () => {
  await saveAgreementPdf(AGREEMENT);
  expect(mockDeleteDirectory).toHaveBeenCalledWith('file:///cache/Print');
  expect(mockDeleteDirectory.mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(printToFileAsync).mock.invocationCallOrder[0],
  );
});

test('the page embeds the Khmer font', async () => {
  expect(await getPrintedHtml()).toContain('url("data:font/ttf;base64,Rk9OVA==")');
});

test("the signing time is in the agreement's language and in Cambodia time", async () => {
  expect(await getPrintedHtml()).toContain('12 មករា 2027 ម៉ោង 01:30');
});

test.each(['text', 'signedName'])('markup in %s is escaped', async (field) => {
  expect(await getPrintedHtml({ [field]: 'SAMPLE <b>A & B</b>' })).toContain(
    'SAMPLE &lt;b&gt;A &amp; B&lt;/b&gt;',
  );
});
