import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { getCenter, getDistance, scalePoint, type Point } from '../../../domain/map/geometry';
import { DOT_SIZE } from '../../../domain/map/layOutMarkers';
import { getLegPoint, RECENT_LEG_COUNT, type Leg } from '../../../domain/map/listLegs';
import type { Stop } from '../../../domain/map/listStops';
import type { Pin } from '../../../domain/map/placePins';
import { useColors } from '../../../theme/useColors';
import { useMapPalette } from './useMapPalette';

interface RouteLineProps {
  legs: Leg[];
  stops: Stop[];
  pins: Pin[];
  scale: number;
}

/** In map units, so that the dots of neighbouring cities stay apart when all of China is shown. */
const MAX_DOT_RADIUS = 90;
/** In points. */
const MIN_ARROW_LEG_LENGTH = 64;
const ARROW_SIZE = 5;

/** The legs with their direction, a dot on each stop, and a line from the dot to a pin that moved aside. */
export const RouteLine = memo(function RouteLine({ legs, stops, pins, scale }: RouteLineProps) {
  const { primary } = useColors();
  const { pinOutline } = useMapPalette();
  const recentLegs = legs.slice(-RECENT_LEG_COUNT);
  const recentPath = recentLegs.map(formatLeg).join('');
  const dotRadius = Math.min(DOT_SIZE / 2 / scale, MAX_DOT_RADIUS);
  return (
    <G fill="none" stroke={primary} strokeLinecap="round" strokeLinejoin="round">
      <Path d={legs.slice(0, -RECENT_LEG_COUNT).map(formatLeg).join('')} strokeWidth={1 / scale} strokeOpacity={0.22} />
      <Path d={recentPath} stroke={pinOutline} strokeWidth={5.5 / scale} strokeOpacity={0.7} />
      <Path d={recentPath} strokeWidth={2.2 / scale} />
      <Path d={recentLegs.map(leg => formatArrow(leg, scale)).join('')} fill={primary} strokeWidth={1.5 / scale} />
      <Path
        d={stops.map(stop => formatDot(stop.position, dotRadius)).join('')}
        fill={primary}
        stroke={pinOutline}
        strokeWidth={dotRadius / 3}
      />
      <Path d={pins.map(pin => formatLeader(pin, scale)).join('')} strokeWidth={1.5 / scale} />
    </G>
  );
});

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function formatLeg({ start, control, end }: Leg): string {
  return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`;
}

/** An arrowhead at the curve's midpoint, where its tangent is parallel to the line from `start` to `end`. */
function formatArrow(leg: Leg, scale: number): string {
  const { start, end } = leg;
  const length = getDistance(start, end) * scale;
  if (length < MIN_ARROW_LEG_LENGTH) {
    return '';
  }
  const midpoint = getLegPoint(leg, 0.5);
  const step = scalePoint({ x: end.x - start.x, y: end.y - start.y }, ARROW_SIZE / length);
  const formatCorner = (along: number, across: number) =>
    formatPoint({
      x: midpoint.x + along * step.x - across * step.y,
      y: midpoint.y + along * step.y + across * step.x,
    });
  return `M${formatCorner(1, 0)}L${formatCorner(-0.9, 0.85)} ${formatCorner(-0.4, 0)} ${formatCorner(-0.9, -0.85)}Z`;
}

function formatDot({ x, y }: Point, radius: number): string {
  const arc = `A${formatPoint({ x: radius, y: radius })} 0 0 0 `;
  const left = formatPoint({ x: x - radius, y });
  return `M${left}${arc}${formatPoint({ x: x + radius, y })}${arc}${left}`;
}

function formatLeader({ stop, box }: Pin, scale: number): string {
  return `M${formatPoint(stop.position)}l${formatPoint(scalePoint(getCenter(box), 1 / scale))}`;
}
