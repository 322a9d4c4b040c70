import { getCountryDataList } from 'countries-list';
import type { Country, Currency } from '../../src/domain/trip/country';

// Hermes has no `Intl.DisplayNames`, so the names are read from Node's CLDR data here.
const englishNames = new Intl.DisplayNames('en-GB', { type: 'region' });
const shortNames = new Intl.DisplayNames('en-GB', { type: 'region', style: 'short' });
const chineseNames = new Intl.DisplayNames('zh-CN', { type: 'region' });
const currencyNames = new Intl.DisplayNames('en-GB', { type: 'currency' });

const UNINHABITED_REGION_CODES = ['AQ', 'BV', 'GS', 'HM', 'IO', 'TF', 'UM'];
const COMMON_ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'Emirati'],
  GB: ['British', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland', 'Dutch'],
  TR: ['Turkey'],
  US: ['American', 'United States of America'],
};

export function buildCountries(): { countries: Country[]; currencies: Currency[] } {
  const countries = getCountryDataList()
    .filter(({ iso2 }) => !UNINHABITED_REGION_CODES.includes(iso2))
    .map(({ iso2, iso3, name, native, currency }) => {
      const nameEn = englishNames.of(iso2) ?? name;
      const aliases = new Set([iso3, name, native, shortNames.of(iso2) ?? name, ...(COMMON_ALIASES[iso2] ?? [])]);
      aliases.delete(nameEn);
      const nameZh = chineseNames.of(iso2) ?? name;
      return { code: iso2, nameEn, nameZh, currencyCode: currency[0] ?? 'USD', aliases: [...aliases] };
    })
    .sort((first, second) => first.nameEn.localeCompare(second.nameEn, 'en'));
  const currencyCodes = new Set(['USD', 'EUR', 'GBP', ...countries.map(country => country.currencyCode).sort()]);
  return { countries, currencies: [...currencyCodes].map(buildCurrency) };
}

function buildCurrency(code: string): Currency {
  const formattedZero = new Intl.NumberFormat('en-US', { style: 'currency', currency: code }).format(0);
  const symbol = formattedZero.slice(0, formattedZero.indexOf('0'));
  // In the app, a bare ¥ always means yuan.
  return { code, name: currencyNames.of(code) ?? code, symbol: code === 'JPY' ? 'JP¥' : symbol };
}
