import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";

import type { LocalFile } from "../pickers";
import { convertToPixels, type CropArea, type Size } from "./cropArea";

// An A4 page at 300 dpi. More pixels do not improve text recognition.
const MAX_PIXEL_COUNT = 8_700_000;
const JPEG_QUALITY = 0.85;
const IMAGE_EXTENSION = /\.[a-z]{3,4}$/i;

export type LocalImage = LocalFile & Size;

async function transformImage(
  file: LocalFile,
  quality: number,
  addOperations: (context: ImageManipulatorContext) => void,
): Promise<LocalImage> {
  // JPEG would turn the transparent background of a drawing black.
  const format = file.mediaType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const extension = format === SaveFormat.PNG ? ".png" : ".jpg";
  const context = ImageManipulator.manipulate(file.uri);
  addOperations(context);
  const bitmap = await context.renderAsync();
  try {
    const { uri, width, height } = await bitmap.saveAsync({ format, compress: quality });
    const filename = file.filename.replace(IMAGE_EXTENSION, "") + extension;
    return { uri, width, height, filename, mediaType: `image/${format}` };
  } finally {
    bitmap.release();
    context.release();
  }
}

/** Applies the EXIF orientation and converts HEIC. Rejects when the device cannot decode `file`. */
export function decodeImage(file: LocalFile): Promise<LocalImage> {
  return transformImage(file, 1, () => {});
}

export function rotateImage(image: LocalImage): Promise<LocalImage> {
  return transformImage(image, 1, (context) => context.rotate(90));
}

export function cropAndCompressImage(image: LocalImage, area: CropArea): Promise<LocalImage> {
  const rectangle = convertToPixels(area, image);
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (rectangle.width * rectangle.height));
  return transformImage(image, JPEG_QUALITY, (context) => {
    context.crop(rectangle);
    if (scale < 1) context.resize({ width: Math.round(rectangle.width * scale) });
  });
}
