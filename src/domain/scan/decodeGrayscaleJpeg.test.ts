import { encode } from 'jpeg-js';
import { decodeGrayscaleJpeg } from './decodeGrayscaleJpeg';

it('returns the mean of the colour channels for each pixel', () => {
  const data = Buffer.alloc(3 * 2 * 4, Buffer.from([210, 60, 30, 255]));
  const jpeg = encode({ width: 3, height: 2, data }, 100).data;

  const { pixels, ...size } = decodeGrayscaleJpeg(jpeg);

  expect(size).toEqual({ width: 3, height: 2 });
  expect([...pixels]).toEqual(Array(6).fill(expect.closeTo(100, -1)));
});

it('throws when the bytes are not a JPEG', () => {
  expect(() => decodeGrayscaleJpeg(Uint8Array.of(1, 2, 3))).toThrow('SOI not found');
});
