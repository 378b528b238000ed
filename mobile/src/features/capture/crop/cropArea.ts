export interface Size {
  width: number;
  height: number;
}

/** The fraction of the image's width or height that is cut from each side. */
export interface CropArea {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const FULL_AREA: CropArea = { top: 0, right: 0, bottom: 0, left: 0 };

export const CORNERS = [
  { name: "topLeft", vertical: "top", horizontal: "left" },
  { name: "topRight", vertical: "top", horizontal: "right" },
  { name: "bottomLeft", vertical: "bottom", horizontal: "left" },
  { name: "bottomRight", vertical: "bottom", horizontal: "right" },
] as const;

export type Corner = (typeof CORNERS)[number];

const MIN_KEPT_FRACTION = 0.1;
const OPPOSITE_SIDES = { top: "bottom", right: "left", bottom: "top", left: "right" } as const;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function moveSide(area: CropArea, side: keyof CropArea, offset: number): CropArea {
  const inset = area[side] + (side === "top" || side === "left" ? offset : -offset);
  const maxInset = 1 - MIN_KEPT_FRACTION - area[OPPOSITE_SIDES[side]];
  return { ...area, [side]: clampValue(inset, 0, maxInset) };
}

/** Offsets are fractions of the image, positive to the right and downward. */
export function moveCorner(area: CropArea, corner: Corner, x: number, y: number): CropArea {
  return moveSide(moveSide(area, corner.horizontal, x), corner.vertical, y);
}

export function moveArea({ top, right, bottom, left }: CropArea, x: number, y: number): CropArea {
  const offsetX = clampValue(x, -left, right);
  const offsetY = clampValue(y, -top, bottom);
  return {
    top: top + offsetY,
    right: right - offsetX,
    bottom: bottom - offsetY,
    left: left + offsetX,
  };
}

/** The result lies inside the image: the native crop rejects a rectangle one pixel too large. */
export function convertToPixels(
  area: CropArea,
  { width, height }: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.floor(area.left * width);
  const originY = Math.floor(area.top * height);
  return {
    originX,
    originY,
    width: width - originX - Math.floor(area.right * width),
    height: height - originY - Math.floor(area.bottom * height),
  };
}

export function fitInside(image: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}
