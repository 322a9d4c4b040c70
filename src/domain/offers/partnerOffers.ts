interface Partner {
  name: string;
  /** Query parameter name → the build setting that holds its value. */
  affiliateParameters: Record<string, string>;
}

export interface PartnerOffer {
  id: 'hotels' | 'trains' | 'esim' | 'tours';
  title: string;
  description: string;
  partner: Partner;
  pageUrl: string;
}

const TRIP_COM: Partner = {
  name: 'Trip.com',
  affiliateParameters: { Allianceid: 'tripComAllianceId', SID: 'tripComSiteId' },
};
const KLOOK: Partner = { name: 'Klook', affiliateParameters: { aid: 'klookAffiliateId' } };

export const PARTNER_OFFERS: readonly PartnerOffer[] = [
  {
    id: 'hotels',
    title: 'Hotels',
    description: 'Book in English and get the address in Chinese.',
    partner: TRIP_COM,
    pageUrl: 'https://www.trip.com/hotels/',
  },
  {
    id: 'trains',
    title: 'Train tickets',
    description: 'High-speed rail with a foreign card. Your passport is the ticket.',
    partner: TRIP_COM,
    pageUrl: 'https://www.trip.com/trains/china/',
  },
  {
    id: 'esim',
    title: 'Travel eSIM',
    description: 'Install it before you fly and land with data.',
    partner: KLOOK,
    pageUrl: 'https://www.klook.com/wifi-sim-card/',
  },
  {
    id: 'tours',
    title: 'Tours and sights',
    description: 'Popular sights sell out days ahead.',
    partner: TRIP_COM,
    pageUrl: 'https://www.trip.com/things-to-do/',
  },
];

export function buildOfferUrl(
  { pageUrl, partner }: PartnerOffer,
  partnerIds: Readonly<Record<string, string>>,
): string {
  const parameters = Object.entries(partner.affiliateParameters).flatMap(([parameterName, settingName]) => {
    const partnerId = partnerIds[settingName];
    return partnerId ? [`${parameterName}=${encodeURIComponent(partnerId)}`] : [];
  });
  return parameters.length > 0 ? `${pageUrl}?${parameters.join('&')}` : pageUrl;
}
