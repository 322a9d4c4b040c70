import { describeTripPhase } from './describeTripPhase';
import { getTripPhase } from './getTripPhase';
import { DEFAULT_TRIP } from './trip';

const trip = { ...DEFAULT_TRIP, arrivalDate: '2027-01-19', departureDate: '2027-01-22' };

it.each([
  ['2027-01-18', '1 day', 'until Xi’an · Tue 19 Jan'],
  ['2027-01-19', 'Arrived', 'Day 1 in Xi’an · 3 days left'],
  ['2027-01-22', 'Arrived', 'Day 4 in Xi’an · leaving today'],
  ['2027-01-24', 'Arrived', 'Your departure date was 2 days ago'],
])('on %s reads "%s", "%s"', (today, headline, detail) => {
  expect(describeTripPhase(getTripPhase(trip, today), 'Xi’an')).toEqual({ headline, detail });
});
