import { buildOfferUrl, PARTNER_OFFERS } from './partnerOffers';

it('adds only the partner IDs that are set, encoded', () => {
  expect(buildOfferUrl(PARTNER_OFFERS[0], { tripComAllianceId: 'a&b', tripComSiteId: '' })).toBe(
    'https://www.trip.com/hotels/?Allianceid=a%26b',
  );
});
