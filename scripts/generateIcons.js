// Draws the app icons and the splash image in src/assets/icons.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const {renderCube} = require('./icon/renderCube');

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/icons');
const ICON_SIZE_PX = 1024;
const RENDER_SIZE_PX = 4096;
// Android guarantees only a circle of 66 dp in the 108 dp of an adaptive icon layer.
const ADAPTIVE_CUBE_SIZE_PX = Math.floor((ICON_SIZE_PX * 64) / 108);
const STORE_CUBE_SIZE_PX = 1000;

function drawSparkle(x, y, radius, color) {
  return `<path transform="translate(${x} ${y}) scale(${radius})" fill="${color}" stroke="${color}"
    stroke-width="0.14" stroke-linejoin="round"
    d="M0-1Q.16-.16 1 0Q.16.16 0 1Q-.16.16-1 0Q-.16-.16 0-1Z"/>`;
}

function drawBackground(cubeSizePx) {
  return `<radialGradient id="glow" cy="0.46" r="${(0.74 * cubeSizePx) / ICON_SIZE_PX}">
      <stop offset="0.3" stop-color="#A9A1FF"/>
      <stop offset="0.68" stop-color="#7368E4"/>
      <stop offset="1" stop-color="#534AB7"/>
    </radialGradient>
    <radialGradient id="shadow">
      <stop offset="0.3" stop-color="#262064" stop-opacity="0.6"/>
      <stop offset="1" stop-color="#262064" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#glow)"/>
    <ellipse cx="50%" cy="${ICON_SIZE_PX / 2 + 0.35 * cubeSizePx}" rx="${0.44 * cubeSizePx}"
      ry="${0.13 * cubeSizePx}" fill="url(#shadow)"/>`;
}

function resizeRender(pixels, sizePx) {
  const raw = {width: RENDER_SIZE_PX, height: RENDER_SIZE_PX, channels: 4};
  return sharp(pixels, {raw}).resize(sizePx).png().toBuffer();
}

/** Writes the `cube` image centered on the SVG `background`; either may be omitted. */
async function writeIcon(fileName, {background = '', cube}) {
  const svg = `<svg width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">${background}</svg>`;
  const layers = cube ? [{input: cube}] : [];
  const image = sharp(await sharp(Buffer.from(svg)).composite(layers).png().toBuffer());
  // The App Store rejects an icon that has an alpha channel.
  const output = background ? image.removeAlpha() : image;
  const {size} = await output
    .png({compressionLevel: 9, adaptiveFiltering: true})
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`${fileName}: ${size} bytes`);
}

async function generateIcons() {
  const {colorPixels, stickerPixels} = renderCube(RENDER_SIZE_PX);
  const sparkles = [
    drawSparkle(160, 150, 52, '#FFC83D'),
    drawSparkle(268, 100, 24, '#FFFFFF'),
    drawSparkle(894, 796, 36, '#FFFFFF'),
  ];

  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  await writeIcon('icon.png', {
    background: drawBackground(STORE_CUBE_SIZE_PX) + sparkles.join(''),
    cube: await resizeRender(colorPixels, STORE_CUBE_SIZE_PX),
  });
  await writeIcon('adaptiveBackground.png', {background: drawBackground(ADAPTIVE_CUBE_SIZE_PX)});
  await writeIcon('adaptiveForeground.png', {
    cube: await resizeRender(colorPixels, ADAPTIVE_CUBE_SIZE_PX),
  });
  await writeIcon('adaptiveMonochrome.png', {
    cube: await resizeRender(stickerPixels, ADAPTIVE_CUBE_SIZE_PX),
  });
  await writeIcon('splash.png', {cube: await resizeRender(colorPixels, ICON_SIZE_PX)});
}

generateIcons();
