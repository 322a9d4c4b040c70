import type { Address, Coordinates, CoordinateSystem } from './address';
import { convertCoordinates, hasMapOffset } from './coordinates/convertCoordinates';

export interface MapLink {
  appId: 'system' | 'amap' | 'baidu' | 'other';
  appName: string;
  url: string;
  /** The link is offered only if this URL can be opened. Null means that it is always offered. */
  probeUrl: string | null;
}

export type MapTarget = Pick<Address, 'nameZh' | 'addressZh' | 'nameEn' | 'coordinates'>;
type Platform = 'ios' | 'android';

// Amap and Baidu require the caller's name.
const SOURCE_APPLICATION = 'travelsurvivalkit';

/** Links to the coordinates, or to the Chinese address when there are none. The system maps app is first. */
export function listMapLinks(address: MapTarget, platform: Platform): MapLink[] {
  const { coordinates, addressZh } = address;
  const destination = coordinates === null ? encodeText(addressZh) : formatPoint(coordinates, 'gcj02');
  const chineseApps = [
    createAppLink('amap', 'Amap', buildAmapUrl(address, platform)),
    createAppLink('baidu', 'Baidu Maps', buildBaiduUrl(address, platform)),
  ];
  if (platform === 'ios') {
    const url = `https://maps.apple.com/?daddr=${destination}`;
    return [{ appId: 'system', appName: 'Apple Maps', url, probeUrl: null }, ...chineseApps];
  }
  const url = `https://maps.google.com/maps?daddr=${destination}`;
  return [
    { appId: 'system', appName: 'Google Maps', url, probeUrl: null },
    ...chineseApps,
    createAppLink('other', 'Another maps app', buildGeoUrl(address)),
  ];
}

function createAppLink(appId: MapLink['appId'], appName: string, url: string): MapLink {
  // An Android intent filter can require the host and path, so the probe drops only the query.
  return { appId, appName, url, probeUrl: url.slice(0, url.indexOf('?')) };
}

function buildAmapUrl(address: MapTarget, platform: Platform): string {
  const source = `sourceApplication=${SOURCE_APPLICATION}`;
  if (address.coordinates === null) {
    const query = encodeText(address.addressZh);
    return platform === 'ios'
      ? `iosamap://poi?${source}&name=${query}`
      : `androidamap://poi?${source}&keywords=${query}`;
  }
  const { lat, lng } = convertCoordinates(address.coordinates, 'gcj02');
  const baseUrl = platform === 'ios' ? 'iosamap://path' : 'amapuri://route/plan/';
  return `${baseUrl}?${source}&dlat=${lat}&dlon=${lng}&dname=${encodePinName(address)}&dev=0&t=0`;
}

function buildBaiduUrl(address: MapTarget, platform: Platform): string {
  const { coordinates, addressZh } = address;
  const baseUrl = 'baidumap://map/direction?destination=';
  const options = `mode=driving&src=${platform === 'ios' ? 'ios' : 'andr'}.${SOURCE_APPLICATION}.app`;
  if (coordinates === null) {
    const city = /^(?:中国)?(?:.{2,3}省|.{2,5}自治区)?([^区县路街\s]{2,4}?市)(?![场口街])/.exec(addressZh)?.[1];
    const region = city === undefined ? '' : `&region=${encodeText(city)}`;
    return `${baseUrl}${encodeText(addressZh)}${region}&${options}`;
  }
  const destination = `name:${encodePinName(address)}%7Clatlng:${formatPoint(coordinates, 'gcj02')}`;
  return `${baseUrl}${destination}&coord_type=${hasMapOffset(coordinates) ? 'gcj02' : 'wgs84'}&${options}`;
}

/** RFC 5870 defines `geo:` coordinates as WGS-84. */
function buildGeoUrl({ coordinates, addressZh }: MapTarget): string {
  if (coordinates === null) {
    return `geo:0,0?q=${encodeText(addressZh)}`;
  }
  const point = formatPoint(coordinates, 'wgs84');
  return `geo:${point}?q=${point}`;
}

function formatPoint(coordinates: Coordinates, system: CoordinateSystem): string {
  const { lat, lng } = convertCoordinates(coordinates, system);
  return `${lat},${lng}`;
}

/** The user's own label is private, so it never names the pin. */
function encodePinName({ nameZh, addressZh, nameEn }: MapTarget): string {
  return encodeText(nameZh || addressZh || nameEn || '目的地');
}

/** Baidu splits a value at | after decoding it. */
function encodeText(text: string): string {
  return encodeURIComponent(text.replace(/[\s|]+/g, ' '));
}
