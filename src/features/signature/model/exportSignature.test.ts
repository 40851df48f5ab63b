import {exportSignature} from './exportSignature';

const CANVAS = {width: 250, height: 500};
const captureAt = bytesPerPixel =>
  jest.fn(async ({width, height}) =>
    Buffer.alloc(width * height * bytesPerPixel).toString('base64'),
  );

test('keeps the first capture when it fits', async () => {
  const capture = captureAt(0.1);

  await exportSignature(capture, CANVAS);

  expect(capture.mock.calls).toEqual([[{width: 500, height: 1000}]]);
});

test('captures again, smaller, until even noise fits in 200 KB', async () => {
  const png = await exportSignature(captureAt(4), {width: 400, height: 400});

  expect(Buffer.byteLength(png, 'base64')).toBe(200 * 200 * 4);
});
