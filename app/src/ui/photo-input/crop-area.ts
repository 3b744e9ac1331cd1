import type { CropArea } from '../../device/photos/types';

const MIN_SIDE_FRACTION = 0.1;

export const FULL_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

export interface Corner {
  xEdge: 'left' | 'right';
  yEdge: 'top' | 'bottom';
}

function clampEdge(area: CropArea, edge: keyof CropArea, position: number): number {
  const { min, max } = {
    left: { min: 0, max: area.right - MIN_SIDE_FRACTION },
    top: { min: 0, max: area.bottom - MIN_SIDE_FRACTION },
    right: { min: area.left + MIN_SIDE_FRACTION, max: 1 },
    bottom: { min: area.top + MIN_SIDE_FRACTION, max: 1 },
  }[edge];
  return Math.min(max, Math.max(min, position));
}

/** Moves one corner by fractions of the photo's size. The area stays inside the photo and keeps a minimum size. */
export function moveCorner(
  area: CropArea,
  { xEdge, yEdge }: Corner,
  deltaX: number,
  deltaY: number,
): CropArea {
  return {
    ...area,
    [xEdge]: clampEdge(area, xEdge, area[xEdge] + deltaX),
    [yEdge]: clampEdge(area, yEdge, area[yEdge] + deltaY),
  };
}
