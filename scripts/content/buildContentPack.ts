import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CONTENT_FORMAT_VERSION, contentPackSchema, type ContentPack } from '../../src/domain/content/contentPack';
import { buildChecklist } from './buildChecklist';
import { buildCities } from './buildCities';
import { buildCityTips } from './buildCityTips';
import { buildCountries } from './buildCountries';
import { buildDestinations } from './buildDestinations';
import { buildPhrases } from './buildPhrases';
import { buildPopularDishes } from './buildPopularDishes';
import { buildVisaRules } from './buildVisaRules';
import { buildDictionary } from './dictionary/buildDictionary';

export function buildContentPack(contentDirectory: string): ContentPack {
  const versionJson = readFileSync(path.join(contentDirectory, 'version.json'), 'utf8');
  const { version } = contentPackSchema.pick({ version: true }).parse(JSON.parse(versionJson));
  const dictionary = buildDictionary(contentDirectory);
  const cities = buildCities(contentDirectory);
  const cityIds = new Set(cities.map(city => city.id));
  return contentPackSchema.parse({
    formatVersion: CONTENT_FORMAT_VERSION,
    version,
    tables: {
      ...dictionary,
      popularDishIds: buildPopularDishes(contentDirectory, dictionary.dishes),
      cityTips: buildCityTips(contentDirectory, cityIds, dictionary.dishes),
      ...buildCountries(),
      checklistItems: buildChecklist(contentDirectory),
      cities,
      phrases: buildPhrases(contentDirectory),
      destinations: buildDestinations(contentDirectory, cityIds),
      visaRules: buildVisaRules(contentDirectory),
    },
  } satisfies ContentPack);
}
