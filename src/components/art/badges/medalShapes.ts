// SVG path data around the origin, which is the centre of a medal.

type PolarPoint = [radius: number, sectorFraction: number];

/**
 * A closed outline that repeats `segments` in each of `sectorCount` sectors. A segment of one point is a line, of two
 * a quadratic curve and of three a cubic curve. The last point must have the sector fraction 1.
 */
export function buildRosette(sectorCount: number, ...segments: PolarPoint[][]): string {
  const formatPoint = ([radius, sectorFraction]: PolarPoint, sectorIndex: number) =>
    toCartesian(radius, (sectorIndex + sectorFraction - 0.5) / sectorCount).join(' ');
  const formatSector = (sectorIndex: number) =>
    segments
      .map(points => 'LQC'.charAt(points.length - 1) + points.map(point => formatPoint(point, sectorIndex)).join(' '))
      .join('');
  const start = segments
    .flat()
    .slice(-1)
    .map(point => formatPoint(point, -1));
  return `M${start.join('')}${Array.from({ length: sectorCount }, (_, index) => formatSector(index)).join('')}Z`;
}

export function buildCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function buildBeadRing(beadCount: number, ringRadius: number, beadRadius: number): string {
  return Array.from({ length: beadCount }, (_, index) =>
    buildCircle(...toCartesian(ringRadius, index / beadCount), beadRadius),
  ).join('');
}

/** Rows across the enamel, from `top` down, of the relative path `motif`, which advances 12 to the right. */
export function buildStaggeredRows(motif: string, top: number, rowHeight: number): string {
  return [0, 1, 2, 3].map(row => `M${-42 - 6 * (row % 2)} ${top + row * rowHeight}${motif.repeat(8)}`).join('');
}

/** `turn` is the fraction of a full turn, clockwise from the top. */
function toCartesian(radius: number, turn: number): [x: number, y: number] {
  const angle = 2 * Math.PI * turn;
  return [Math.round(100 * radius * Math.sin(angle)) / 100, Math.round(-100 * radius * Math.cos(angle)) / 100];
}
