import { countDaysBetween, type CalendarDate } from '../calendar/calendarDate';
import type { Trip, TripType } from './trip';
import type { VisaRule } from './visaRule';

export interface VisaHint {
  message: string;
  checkedOn: CalendarDate;
}

/** The lists change several times a year, so an older check is not shown. */
const MAX_CHECK_AGE_DAYS = 365;
/** These travel documents enter the mainland under permits, which the visa schemes do not describe. */
const PERMIT_COUNTRY_CODES = ['CN', 'HK', 'MO', 'TW'];
const VISA_NAMES: Record<Exclude<TripType, 'student'>, string> = {
  tourist: 'a tourist (L) visa',
  transit: 'a transit (G) or tourist (L) visa',
  business: 'a business (M) visa',
  nomad: 'a visa',
};

/** Returns null when there is nothing current to say about the trip's nationality. */
export function getVisaHint(trip: Trip, rules: readonly VisaRule[], today: CalendarDate): VisaHint | null {
  const { nationality } = trip;
  const [checkedOn] = rules.map(rule => rule.checkedOn).sort();
  if (nationality === null || PERMIT_COUNTRY_CODES.includes(nationality) || checkedOn === undefined) {
    return null;
  }
  const ownRules = rules.filter(rule => rule.countryCodes.includes(nationality));
  const entryDate = trip.arrivalDate !== null && trip.arrivalDate > today ? trip.arrivalDate : today;
  const hasEnded = ownRules.some(({ validUntil }) => validUntil !== null && validUntil < entryDate);
  if (hasEnded || countDaysBetween(checkedOn, today) > MAX_CHECK_AGE_DAYS) {
    return null;
  }
  const nomadNote = trip.type === 'nomad' ? ' China has no nomad visa, and work needs a Z visa.' : '';
  return { message: describeEntry(trip, ownRules) + nomadNote, checkedOn };
}

function describeEntry({ type, arrivalDate, departureDate }: Trip, ownRules: readonly VisaRule[]): string {
  if (type === 'student') {
    return 'Visa-free entry does not cover study. You are likely to need an X1 visa (over 180 days) or an X2 visa.';
  }
  const visaName = VISA_NAMES[type];
  const rule = ownRules.find(({ kind }) => kind === 'visa_free') ?? ownRules[0];
  if (!rule) {
    return `Your passport is not on the national visa-free lists, so you are likely to need ${visaName}.`;
  }
  const stayDayCount = arrivalDate && departureDate ? countDaysBetween(arrivalDate, departureDate) : 0;
  if (stayDayCount > rule.dayCount) {
    return `Your stay is longer than the ${rule.dayCount} visa-free days for your passport, so you are likely to need ${visaName}.`;
  }
  if (rule.kind === 'transit') {
    return `With a ticket onward to a third country or region, your passport can use ${rule.dayCount * 24}-hour visa-free transit at listed ports. Otherwise you are likely to need ${visaName}.`;
  }
  return `An ordinary passport from your country is listed for visa-free stays of up to ${rule.dayCount} days. That does not cover work or study.`;
}
