/** @jest-environment node */
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildCityTips } from './buildCityTips';

const { cities, dishes } = JSON.parse(readFileSync('generated/content/pack.json', 'utf8')).tables;
const cityIds = cities.map(city => city.id);
const contentDirectory = mkdtempSync(path.join(tmpdir(), 'city-tips-'));

afterAll(() => rmSync(contentDirectory, { recursive: true }));

it('has tips for each of the 20 most visited cities', () => {
  const tips = buildCityTips('content', cityIds, dishes);

  expect(tips.map(tip => tip.cityId)).toEqual(expect.arrayContaining(cityIds.slice(0, 20)));
});

it('links the dishes of a city to the dictionary', () => {
  const tip = buildCityTips('content', cityIds, dishes).find(({ cityId }) => cityId === 'beijing');

  expect(tip.dishIds).toContain(dishes.find(dish => dish.zh === '北京烤鸭').id);
});

it.each([
  ['unknown city ID "atlantis"', 'atlantis', '北京烤鸭'],
  ['unknown dish "北京烤龙"', 'beijing', '北京烤鸭,北京烤龙'],
  ['duplicate dish', 'beijing', '北京烤鸭,北京烤鸭'],
])('reports %s with its file and row', (message, cityId, dishNames) => {
  writeFileSync(
    path.join(contentDirectory, 'city-tips.tsv'),
    `city\tarrival\ttransport\tfood\tdishes\twritten_on\n${cityId}\tTrain.\tMetro.\tDuck.\t${dishNames}\t2027-01-09\n`,
  );

  expect(() => buildCityTips(contentDirectory, cityIds, dishes)).toThrow(`city-tips.tsv:2: ${message}`);
});
