import {MAX_SIGNATURE_BYTES} from '@waybill/contract';
import sharp from 'sharp';
import {Refusal} from '../http/refusal';

const LICENCE_SIDE_PX = 1600;
const MAX_PHOTO_MEGAPIXELS = 64;
const MAX_SIGNATURE_MEGAPIXELS = 16;

// Uploads never reach the other decoders, such as SVG's.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
  ],
});

/** An upright, reduced JPEG. Re-encoding drops the metadata, and with it where the photo was taken. */
export async function decodeLicencePhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, {
      limitInputPixels: MAX_PHOTO_MEGAPIXELS * 1e6,
      failOn: 'truncated',
    })
      .autoOrient()
      .resize(LICENCE_SIDE_PX, LICENCE_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg()
      .toBuffer();
  } catch {
    throw new Refusal(
      'not_an_image',
      `licencePhoto: must be a JPEG, PNG or WebP image of at most ${MAX_PHOTO_MEGAPIXELS} megapixels`,
    );
  }
}

async function isWholePng(bytes: Buffer): Promise<boolean> {
  try {
    const image = sharp(bytes, {
      limitInputPixels: MAX_SIGNATURE_MEGAPIXELS * 1e6,
    });
    const {format} = await image.metadata();
    // Only reading every pixel shows that the file was not cut short.
    await image.resize(1, 1, {fit: 'fill'}).raw().toBuffer();
    return format === 'png';
  } catch {
    return false;
  }
}

/** The PNG exactly as it was sent, since it is evidence. */
export async function decodeSignature(pngBase64: string): Promise<Buffer> {
  const png = Buffer.from(pngBase64, 'base64');
  if (png.length > MAX_SIGNATURE_BYTES) {
    throw new Refusal(
      'too_large',
      `pngBase64: a signature must be at most ${MAX_SIGNATURE_BYTES / 1024} KB`,
    );
  }
  if (!(await isWholePng(png))) {
    throw new Refusal(
      'not_an_image',
      `pngBase64: must be a PNG image of at most ${MAX_SIGNATURE_MEGAPIXELS} megapixels`,
    );
  }
  return png;
}
