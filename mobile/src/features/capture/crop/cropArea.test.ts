import { convertToPixels, CORNERS, FULL_AREA, moveArea, moveCorner } from "./cropArea";

const [TOP_LEFT, , , BOTTOM_RIGHT] = CORNERS;

it("moves a corner's two sides independently", () => {
  expect(moveCorner(FULL_AREA, BOTTOM_RIGHT, -0.25, -0.5)).toEqual({
    top: 0,
    left: 0,
    right: 0.25,
    bottom: 0.5,
  });
});

it("stops a corner at the edge of the image", () => {
  expect(moveCorner(FULL_AREA, TOP_LEFT, -1, -1)).toEqual(FULL_AREA);
});

it("stops a corner before the opposite one", () => {
  expect(moveCorner(FULL_AREA, TOP_LEFT, 2, 2)).toMatchObject({ top: 0.9, left: 0.9 });
});

it("keeps the area's size when it is dragged past an edge", () => {
  const area = { top: 0.25, right: 0.25, bottom: 0.25, left: 0.25 };

  expect(moveArea(area, 1, 0)).toEqual({ ...area, left: 0.5, right: 0 });
});

it("rounds to pixels without leaving the image", () => {
  expect(convertToPixels({ ...FULL_AREA, left: 0.5 }, { width: 101, height: 50 })).toEqual({
    originX: 50,
    originY: 0,
    width: 51,
    height: 50,
  });
});
