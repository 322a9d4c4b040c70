import { formatDate } from '../calendar/calendarDate';
import { formatCount } from '../text/formatCount';
import type { TripPhase } from './getTripPhase';

export function describeTripPhase(
  phase: Exclude<TripPhase, { kind: 'undated' }>,
  cityName: string,
): { headline: string; detail: string } {
  if (phase.kind === 'upcoming') {
    return {
      headline: formatCount(phase.daysUntilArrival, 'day'),
      detail: `until ${cityName} · ${formatDate(phase.arrivalDate, 'weekday')}`,
    };
  }
  const { dayNumber, daysUntilDeparture } = phase;
  const dayText = `Day ${dayNumber} in ${cityName}`;
  if (daysUntilDeparture === null) {
    return { headline: 'Arrived', detail: dayText };
  }
  if (daysUntilDeparture < 0) {
    return { headline: 'Arrived', detail: `Your departure date was ${formatCount(-daysUntilDeparture, 'day')} ago` };
  }
  const departureText = daysUntilDeparture === 0 ? 'leaving today' : `${formatCount(daysUntilDeparture, 'day')} left`;
  return { headline: 'Arrived', detail: `${dayText} · ${departureText}` };
}
