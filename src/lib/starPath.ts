const POINT_COUNT = 8;
/** The inner radius at which two overlapping squares form the star. */
const INNER_RADIUS_RATIO = 0.77;

/** Returns the SVG path of an eight-pointed star. */
export function createStarPath(centerX: number, centerY: number, radius: number): string {
  const vertices = Array.from({ length: POINT_COUNT * 2 }, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const angle = (index * Math.PI) / POINT_COUNT;
    const x = centerX + distance * Math.sin(angle);
    const y = centerY - distance * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}
