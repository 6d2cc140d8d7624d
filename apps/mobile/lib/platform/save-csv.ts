import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** Safari reads the URL after click() has returned. */
const REVOKE_DELAY_MS = 60_000;

function downloadInBrowser(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Deletes a phone's copy of the last export. In a browser the app keeps none. */
export function clearExportCache(): void {
  if (Platform.OS === 'web') return;
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function shareFromPhone(content: Blob, fileName: string): Promise<void> {
  // The receiving app may read the file after shareAsync resolves, so it is deleted only now.
  clearExportCache();
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true });
  // React Native's Blob has no arrayBuffer(), and decoding it as text can drop the byte-order mark.
  file.write(new Uint8Array(await new Response(content).arrayBuffer()));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function saveCsv(content: Blob, fileName: string): Promise<void> {
  if (Platform.OS === 'web') downloadInBrowser(content, fileName);
  else await shareFromPhone(content, fileName);
}
