const POINT_COUNT = 8;

// Inner radius ÷ outer radius of the star that two overlapping squares form.
const INNER_RADIUS_RATIO = Math.SQRT1_2 / Math.cos(Math.PI / POINT_COUNT);

/** Returns the `points` of an eight-point star centered on the origin. */
export function buildStarPoints(radius: number, isRotated: boolean = false): string {
  return Array.from({ length: POINT_COUNT * 2 }, (_, index) => {
    const angle = ((index + Number(isRotated)) * Math.PI) / POINT_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    return `${(distance * Math.cos(angle)).toFixed(2)},${(distance * Math.sin(angle)).toFixed(2)}`;
  }).join(' ');
}

/** Returns concentric stars, each with its tips on the inner corners of the previous one. */
export function buildNestedStarPoints(radius: number, starCount: number): string[] {
  return Array.from({ length: starCount }, (_, index) =>
    buildStarPoints(radius * INNER_RADIUS_RATIO ** index, index % 2 === 1),
  );
}
