import {createRange} from './arrays';

const GRID_SIZE = 3;
const SAMPLED_CELL_FRACTION = 0.4;
const BYTES_PER_PIXEL = 4;
const RGB_CHANNELS = [0, 1, 2];

// A fixed count keeps the cost independent of the resolution; an odd one has a single median.
const PIXELS_PER_CELL_AXIS = 15;

/** Returns, for each cell along an image axis of `pixelCount` pixels, the coordinates to read. */
function getCellCoordinates(pixelCount) {
  const cellSize = pixelCount / GRID_SIZE;
  const stride = (cellSize * SAMPLED_CELL_FRACTION) / PIXELS_PER_CELL_AXIS;
  return createRange(GRID_SIZE).map(cellIndex => {
    const start = (cellIndex + (1 - SAMPLED_CELL_FRACTION) / 2) * cellSize;
    return createRange(PIXELS_PER_CELL_AXIS).map(step => Math.floor(start + (step + 0.5) * stride));
  });
}

function getMedianColor({data, width}, rows, columns) {
  const offsets = rows.flatMap(row =>
    columns.map(column => (row * width + column) * BYTES_PER_PIXEL),
  );
  return RGB_CHANNELS.map(channel => {
    const values = new Uint8Array(offsets.map(offset => data[offset + channel])).sort();
    return values[(values.length - 1) / 2];
  });
}

/**
 * Returns nine `[r, g, b]`, row by row: the median of the central 40% of each cell.
 * `image` is `{data, width, height}`, RGBA pixels that the 3x3 grid fills.
 */
export function sampleFaceColors(image) {
  const {data, width, height} = image;
  if (data.length === 0 || data.length !== width * height * BYTES_PER_PIXEL) {
    throw new Error(`data has ${data.length} bytes, which is not a ${width}x${height} RGBA image`);
  }
  const cellColumns = getCellCoordinates(width);
  return getCellCoordinates(height).flatMap(rows =>
    cellColumns.map(columns => getMedianColor(image, rows, columns)),
  );
}
