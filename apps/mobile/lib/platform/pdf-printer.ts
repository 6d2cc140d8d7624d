import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

interface PdfPrinter {
  /** A URI from which the printed page can load one of the app's fonts. */
  loadFontUri(fontAsset: number): Promise<string>;
  savePdf(html: string, documentName: string): Promise<void>;
  /** Deletes the app's own copy of the last PDF. */
  clearCache(): void;
}

export const PAGE_MARGIN_POINTS = 48;
const A4_SIZE_POINTS = { width: 595, height: 842 };

const phonePrinter: PdfPrinter = {
  // The print web view cannot read the app's files, so the font is inlined.
  async loadFontUri(fontAsset) {
    const { localUri, uri } = await Asset.fromModule(fontAsset).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  },
  async savePdf(html, documentName) {
    // The receiving app may read the file after shareAsync resolves, so it is deleted only now.
    phonePrinter.clearCache();
    const margin = PAGE_MARGIN_POINTS;
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      // iOS only. Android takes its margins from the page's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    });
    const file = new File(uri);
    file.rename(`${documentName}.pdf`);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  clearCache() {
    const outputDirectory = new Directory(Paths.cache, 'Print');
    if (outputDirectory.exists) outputDirectory.delete();
  },
};

function loadHiddenFrame(html: string): Promise<HTMLIFrameElement> {
  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = html;
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

// In a browser, expo-print ignores `html` and prints the app's own page.
const browserPrinter: PdfPrinter = {
  loadFontUri: async (fontAsset) => Asset.fromModule(fontAsset).uri,
  async savePdf(html) {
    const frame = await loadHiddenFrame(html);
    const frameWindow = frame.contentWindow;
    if (!frameWindow) throw new Error('The print frame has no contentWindow');
    await frameWindow.document.fonts.ready;
    frameWindow.addEventListener('afterprint', () => frame.remove());
    frameWindow.print();
  },
  // The browser writes the file where the user chooses, and the app keeps no copy.
  clearCache: () => undefined,
};

export const pdfPrinter = Platform.OS === 'web' ? browserPrinter : phonePrinter;
