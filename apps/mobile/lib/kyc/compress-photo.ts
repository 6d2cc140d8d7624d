import type { DocumentKind } from '@ponleu/rules';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

export const PHOTO_BUDGET_BYTES = 220_000;

interface Encoding {
  longEdgePixels: number;
  quality: number;
}

// Each list is tried in order. Small print needs pixels more than it needs JPEG quality.
const STATEMENT_ENCODINGS: Encoding[] = [
  { longEdgePixels: 1800, quality: 0.5 },
  { longEdgePixels: 1800, quality: 0.3 },
  { longEdgePixels: 1600, quality: 0.3 },
  { longEdgePixels: 1600, quality: 0.2 },
];
const IDENTITY_ENCODINGS: Encoding[] = [
  { longEdgePixels: 1600, quality: 0.7 },
  { longEdgePixels: 1400, quality: 0.55 },
  { longEdgePixels: 1200, quality: 0.4 },
];

// Bitmaps are released at once: one camera frame takes about 50 MB, which a cheap phone cannot spare.
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeImage(
  source: ImageRef,
  { longEdgePixels, quality }: Encoding,
): Promise<string> {
  const scale = Math.min(1, longEdgePixels / Math.max(source.width, source.height));
  const size = {
    width: Math.round(source.width * scale),
    height: Math.round(source.height * scale),
  };
  const image = await renderImage(ImageManipulator.manipulate(source).resize(size));
  try {
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    if (!base64) throw new Error('ImageRef.saveAsync returned no base64 data');
    return base64;
  } finally {
    image.release();
  }
}

/**
 * Returns a JPEG in base64: the first encoding that fits the budget, or else the last one, because
 * a smaller photo would not be legible.
 */
export async function compressPhoto(uri: string, kind: DocumentKind): Promise<string> {
  const source = await renderImage(ImageManipulator.manipulate(uri));
  try {
    let base64 = '';
    for (const encoding of kind === 'statement' ? STATEMENT_ENCODINGS : IDENTITY_ENCODINGS) {
      base64 = await encodeImage(source, encoding);
      if ((base64.length * 3) / 4 <= PHOTO_BUDGET_BYTES) break;
    }
    return base64;
  } finally {
    source.release();
  }
}
