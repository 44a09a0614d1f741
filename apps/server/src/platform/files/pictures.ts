import { invalidRequest, tooLarge } from '../refusal.ts';

export const MAX_PHOTO_MEGABYTES = 15;
const MAX_PIXELS = 60_000_000;
/** Camera formats only: a vector or a document is not a photo, whatever it is called. */
const FORMATS = ['jpeg', 'png', 'webp'];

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
  if (bytes.length === 0) refuseIt();
  const picture = sharp(bytes, { limitInputPixels: false });
  const { format, width, height } = await picture.metadata().catch(refuseIt);
  if (!FORMATS.includes(format)) refuseIt();
  if (width * height > MAX_PIXELS) {
    throw tooLarge(
      { en: `${field} is too large: a picture can have 60 megapixels at most.`, fa: 'تصویر حداکثر ۶۰ مگاپیکسل است.' },
      { field, maxPixels: MAX_PIXELS },
    );
  }
  return picture
    .rotate()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseIt);
}
