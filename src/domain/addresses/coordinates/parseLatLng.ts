import { normalizePastedText } from '../../text/normalizePastedText';
import type { LatLng } from '../address';
import { isNearChina } from './latLng';

// Every quantifier is bounded and the patterns are anchored, so matching takes constant time.
const NUMBER = '\\d{1,4}(?:\\.\\d{1,20})?(?![\\d.])';
const ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER}(?: ?'(?: ?${NUMBER}(?: ?")?)?)?)?)?`;
const SEPARATOR = '[ ,;/、]{0,3}';
const SINGLE_ANGLE = new RegExp(`^[NSEW]? ?${ANGLE} ?[NSEW]?$`);
const HEMISPHERE_LAST = new RegExp(`^(${ANGLE}(?: ?[NSEW])?)${SEPARATOR}(${ANGLE}(?: ?[NSEW])?)$`);
const HEMISPHERE_FIRST = new RegExp(`^([NSEW] ?${ANGLE}(?: ?[NSEW])?)${SEPARATOR}([NSEW] ?${ANGLE}(?: ?[NSEW])?)$`);

const REPLACEMENTS: [RegExp, string][] = [
  [/"?(?:LATITUDE|LAT)"?|北纬|纬度/g, 'N'],
  [/"?(?:LONGITUDE|LONG|LNG|LON)"?|东经|经度/g, 'E'],
  [/度/g, '°'],
  [/[′’‘分]/g, "'"],
  [/''|[”“秒]/g, '"'],
  [/。/g, '.'],
  [/[\s:=()[\]{}]+/g, ' '],
  [/[.,;] ?$/, ''],
  [/\b(\d{1,3}) (\d\d?) ([\d.]{1,8})(?= ?[NSEW])/g, `$1°$2'$3"`],
];

/** Reads two angles in either order. The result can be out of range. */
export function parseLatLng(text: string): LatLng | null {
  const notation = normalizeNotation(text);
  const [, firstText, secondText] = HEMISPHERE_LAST.exec(notation) ?? HEMISPHERE_FIRST.exec(notation) ?? [];
  if (firstText === undefined || secondText === undefined || SINGLE_ANGLE.test(notation)) {
    return null;
  }
  const first = parseAngle(firstText);
  const second = parseAngle(secondText);
  const isLatitudeFirst = /[NS]/.test(firstText) || /[EW]/.test(secondText);
  const isLongitudeFirst = /[EW]/.test(firstText) || /[NS]/.test(secondText);
  if (first === null || second === null || (isLatitudeFirst && isLongitudeFirst)) {
    return null;
  }
  const swapped = { lat: second, lng: first };
  const shouldSwap = isLongitudeFirst || (!isLatitudeFirst && (Math.abs(first) > 90 || isNearChina(swapped)));
  return shouldSwap ? swapped : { lat: first, lng: second };
}

function normalizeNotation(text: string): string {
  // NFKC would turn these look-alikes of the degree sign into a letter and an accent.
  const upperCaseText = normalizePastedText(text.replace(/[º˚]/g, '°'))
    .toUpperCase()
    .replace(/^(?:GPS ?)?(?:COORDINATES|LOCATION|坐标|经纬度)?/, '');
  const notation = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    upperCaseText,
  ).trim();
  return notation.includes('.') ? notation : notation.replace(/(\d),(\d+)/g, '$1.$2');
}

function parseAngle(text: string): number | null {
  const [degrees = 0, minutes = 0, seconds = 0] = (text.match(/[\d.]+/g) ?? []).map(Number);
  if (minutes >= 60 || seconds > 60) {
    return null;
  }
  return (/[-SW]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}
