import { invalidRequest, tooLarge } from '../refusal.ts';
import { oneAtATime } from '../take-turns.ts';

export const MAX_PHOTO_MEGABYTES = 15;
const MAX_PIXELS = 60_000_000;
const LONGEST_SECONDS = 30;
/** How JPEG, PNG and WebP files begin, in hex. No other decoder is shown a byte, whatever the file is called. */
const CAMERA_FORMAT = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

/** Some small files unpack whole, to hundreds of megabytes. */
const inTurn = oneAtATime();

/** A fresh upright JPEG, so that nothing of the upload survives but its pixels: no location, and no payload. */
export async function reencodePicture(bytes: Buffer, field: string, longestSide: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const notPicture = invalidRequest(field, {
    en: `${field} is not a JPEG, PNG or WebP picture.`,
    fa: 'فایل فرستاده‌شده تصویر JPEG، PNG یا WebP نیست.',
  });
  const refuseIt = (): never => {
    throw notPicture;
  };
  if (!CAMERA_FORMAT.test(bytes.toString('hex', 0, 12))) refuseIt();
  // Each upload is seen once, so a cache would only keep identity photos in memory.
  sharp.cache(false);
  const picture = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseIt);
  if (width * height > MAX_PIXELS) {
    throw tooLarge(
      { en: `${field} is too large: a picture can have 60 megapixels at most.`, fa: 'تصویر حداکثر ۶۰ مگاپیکسل است.' },
      { field, maxPixels: MAX_PIXELS },
    );
  }
  picture
    .timeout({ seconds: LONGEST_SECONDS })
    .rotate()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 });
  return inTurn(() => picture.toBuffer()).catch(refuseIt);
}
