import {sampleFaceColors} from '.';

const CELL_COLORS = Array.from({length: 9}, (_, index) => [index * 20, 200 - index * 10, 50]);

/** `isOnSticker(x, y)` takes a position within a cell, from -0.5 to 0.5; the rest is white. */
function createImage(width, height, isOnSticker = () => true) {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const x = (((pixelIndex % width) + 0.5) * 3) / width;
    const y = ((Math.floor(pixelIndex / width) + 0.5) * 3) / height;
    if (isOnSticker((x % 1) - 0.5, (y % 1) - 0.5)) {
      data.set(CELL_COLORS[Math.floor(y) * 3 + Math.floor(x)], pixelIndex * 4);
    }
  }
  return {data, width, height};
}

test.each([
  [3, 3],
  [90, 90],
  [100, 61],
])('returns the cell colors of a %ix%i image row by row', (width, height) => {
  expect(sampleFaceColors(createImage(width, height))).toEqual(CELL_COLORS);
});

test('reads only the central 40% of a cell', () => {
  const image = createImage(90, 90, (x, y) => Math.abs(x) < 0.2 && Math.abs(y) < 0.2);
  expect(sampleFaceColors(image)).toEqual(CELL_COLORS);
});

test('ignores a highlight that covers less than half of the sampled area', () => {
  const image = createImage(90, 90, (x, y) => Math.hypot(x, y) > 0.14);
  expect(sampleFaceColors(image)).toEqual(CELL_COLORS);
});

test('throws when data is not RGBA', () => {
  expect(() => sampleFaceColors({data: new Uint8Array(27), width: 3, height: 3})).toThrow(
    'data has 27 bytes, which is not a 3x3 RGBA image',
  );
});
