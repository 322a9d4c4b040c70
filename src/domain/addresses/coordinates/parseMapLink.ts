import gcoord from 'gcoord';
import { URL } from 'whatwg-url-minimum';
import type { Coordinates, LatLng } from '../address';
import { parseLatLng } from './parseLatLng';

const LINKS =
  /(?:(?:https?|iosamap|androidamap|amapuri|baidumap):\/\/|\bgeo:(?=[-\d])|\b(?:maps\.|surl\.amap\.|j\.map\.|goo\.gl|google\.com\/maps)(?=[a-z/]))[^\s<>"。]+/gi;
const SHORT_LINK =
  /^(?:https?:\/\/)?(?:maps\.app\.goo\.gl|goo\.gl|surl\.amap\.com|j\.map\.baidu\.com|maps\.apple(?:\.com)?\/p|dpurl\.cn)\//i;

// Parameters that hold the destination come before those that can hold the centre of the view.
const PAIR_PARAMETERS = [
  'daddr',
  'destination',
  'to',
  'coordinate',
  'position',
  'location',
  'latlng',
  'marker',
  'p',
  'q',
  'query',
  'll',
];
const SEPARATE_PARAMETERS = [
  ['dlat', 'dlon'],
  ['mlat', 'mlon'],
  ['lat', 'lon'],
  ['lat', 'lng'],
  ['latitude', 'longitude'],
  ['pointy', 'pointx'],
] as const;

const PARAMETER_PAIR = /(?:^|[,:@])(-?\d{1,3}\.\d{1,20}), ?(-?\d{1,3}\.\d{1,20})/;
const GOOGLE_PLACES = /!3d(-?[\d.]{1,24})!4d(-?[\d.]{1,24})/g;
const GOOGLE_ROUTE_END = /\/(-?\d{1,3}\.\d{1,20}),\+?(-?\d{1,3}\.\d{1,20})\/?(?:@|data=|$)/;
const GOOGLE_ROUTE_STOPS = /!1d(-?[\d.]{1,24})!2d(-?[\d.]{1,24})/g;
const PATH_PAIR = /(?:\/@|^geo:|\/(?:place|search)\/|#map=\d\d?\/)(-?\d{1,3}\.\d{1,20})[,/]\+?(-?\d{1,3}\.\d{1,20})/;
const BAIDU_MERCATOR_PAIR = /\/@(\d{7,8}(?:\.\d{1,20})?),(\d{7}(?:\.\d{1,20})?)/;

export function listLinks(text: string): string[] {
  return text.match(LINKS) ?? [];
}

export function removeLinks(text: string): string {
  return text.replace(LINKS, '\n');
}

export function isShortLink(link: string): boolean {
  return SHORT_LINK.test(link);
}

/** Returns the coordinates written in `link`, which can be out of range. Baidu's BD-09 is converted to GCJ-02. */
export function parseMapLink(link: string): Coordinates | null {
  const url = URL.parse(link) ?? URL.parse(`https://${link}`);
  if (url === null) {
    return null;
  }
  const system = getLinkSystem(url);
  const mercatorPair = system === 'bd09' ? BAIDU_MERCATOR_PAIR.exec(url.pathname) : null;
  if (mercatorPair !== null) {
    return convertFromBaidu([Number(mercatorPair[1]), Number(mercatorPair[2])], 'BD09MC');
  }
  const point = findPoint(url);
  if (point === null) {
    return null;
  }
  return system === 'bd09' ? convertFromBaidu([point.lng, point.lat], 'BD09') : { ...point, coordinateSystem: system };
}

function findPoint({ href, pathname, searchParams }: URL): LatLng | null {
  const pairs = [
    // Google lists the previously viewed place before the current one.
    [...href.matchAll(GOOGLE_PLACES)].at(-1)?.slice(1),
    ...PAIR_PARAMETERS.map(name => PARAMETER_PAIR.exec(searchParams.get(name) ?? '')?.slice(1)),
    ...SEPARATE_PARAMETERS.map(names => names.map(name => searchParams.get(name))),
    pathname.startsWith('/maps/dir/') ? findRouteEnd(pathname) : PATH_PAIR.exec(href)?.slice(1),
  ];
  const pair = pairs.find(values => values?.every(Boolean));
  return pair === undefined ? null : parseLatLng(pair.join(' '));
}

/** The view of a route is centred between its ends, so only its last stop is the destination. */
function findRouteEnd(pathname: string): string[] | undefined {
  return (GOOGLE_ROUTE_END.exec(pathname) ?? [...pathname.matchAll(GOOGLE_ROUTE_STOPS)].at(-1))?.slice(1);
}

function getLinkSystem({ protocol, hostname, searchParams }: URL): Coordinates['coordinateSystem'] | 'bd09' {
  const declaredSystem = searchParams.get('coord_type') ?? searchParams.get('coordinate');
  if (declaredSystem === 'gcj02' || declaredSystem === 'wgs84') {
    return declaredSystem;
  }
  if (protocol === 'baidumap:' || hostname.endsWith('.baidu.com')) {
    return 'bd09';
  }
  // Amap marks GPS coordinates with dev=1.
  const isGps = protocol === 'geo:' || hostname.endsWith('openstreetmap.org') || searchParams.get('dev') === '1';
  return isGps ? 'wgs84' : 'gcj02';
}

function convertFromBaidu(position: [number, number], system: 'BD09' | 'BD09MC'): Coordinates {
  const [lng, lat] = gcoord.transform(position, gcoord[system], gcoord.GCJ02);
  return { lat, lng, coordinateSystem: 'gcj02' };
}
