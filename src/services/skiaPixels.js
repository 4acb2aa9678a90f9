import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

/** Returns `{data, width, height}` with the RGBA bytes of a square region of a Skia image. */
export function readSquarePixels(image, {left, top, size}) {
  const data = image.readPixels(left, top, {
    width: size,
    height: size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return {data, width: size, height: size};
}

/** Decodes `uri` and returns the centered square whose side is `fraction` of the shorter side. */
export async function readCenterPixels(uri, fraction) {
  const encodedData = await Skia.Data.fromURI(uri);
  const image = Skia.Image.MakeImageFromEncoded(encodedData);
  try {
    if (!image) {
      throw new Error('uri does not hold a decodable image');
    }
    const size = Math.round(Math.min(image.width(), image.height()) * fraction);
    const left = Math.floor((image.width() - size) / 2);
    const top = Math.floor((image.height() - size) / 2);
    return readSquarePixels(image, {left, top, size});
  } finally {
    image?.dispose();
    encodedData.dispose();
  }
}
