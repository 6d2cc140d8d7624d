import { MAX_PHOTO_MEGAPIXELS } from '@ponleu/contract';
import sharp from 'sharp';
import { Refusal } from '../platform/refusal';

const MAX_PIXEL_COUNT = MAX_PHOTO_MEGAPIXELS * 1_000_000;
const MAX_STORED_EDGE_PIXELS = 3000;
const JPEG_QUALITY = 85;

/** The first bytes of a JPEG, a PNG and a WebP file, in hexadecimal. */
const PHOTO_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function refusePhoto(): never {
  throw new Refusal('not_a_photo', { field: 'file' });
}

/** Decodes `content` and returns its pixels as an upright JPEG with no metadata. */
export async function sanitizePhoto(content: Buffer): Promise<Buffer> {
  // sharp chooses a decoder by content, and its SVG and TIFF decoders must not see an upload.
  if (!PHOTO_SIGNATURE_PATTERN.test(content.toString('hex', 0, 12))) refusePhoto();
  // Phone cameras write JPEGs with harmless warnings, which sharp's default failOn rejects.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(refusePhoto);
  if (width * height > MAX_PIXEL_COUNT) throw new Refusal('photo_too_large', { field: 'file' });
  return image
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(refusePhoto);
}
