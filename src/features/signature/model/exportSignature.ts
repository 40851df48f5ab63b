import {MAX_SIGNATURE_BYTES} from '@waybill/contract';
import {byteLength} from 'base64-js';
import type {PixelSize} from '@/shared/services';
import type {Size} from './drawing';

// The last is so small that even uncompressed it fits.
const LONGER_SIDES_PX = [1000, 700, 480, 320, 200];

/** The largest capture that fits the limit, as a base64 PNG. */
export async function exportSignature(
  capture: (size: PixelSize) => Promise<string>,
  {width, height}: Size,
): Promise<string> {
  for (const side of LONGER_SIDES_PX) {
    const scale = side / Math.max(width, height);
    const pngBase64 = await capture({
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
    });
    if (byteLength(pngBase64) <= MAX_SIGNATURE_BYTES) {
      return pngBase64;
    }
  }
  throw new Error('The signature cannot be made small enough');
}
