import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildPopularDishes } from './buildPopularDishes';

const dishes = [
  { id: 'kung-pao-chicken', zh: '宫保鸡丁', aliases: ['宫爆鸡丁'] },
  { id: 'peking-duck', zh: '北京烤鸭', aliases: [] },
];
const contentDirectory = mkdtempSync(path.join(tmpdir(), 'popular-dishes-'));

afterAll(() => rmSync(contentDirectory, { recursive: true }));

function buildFromNames(...names) {
  writeFileSync(path.join(contentDirectory, 'popular-dishes.tsv'), ['zh', ...names].join('\n'));
  return buildPopularDishes(contentDirectory, dishes);
}

it('resolves names and aliases to IDs in the order of the file', () => {
  expect(buildFromNames('北京烤鸭', '宫爆鸡丁')).toEqual(['peking-duck', 'kung-pao-chicken']);
});

it('names the file and row of an unknown dish', () => {
  expect(() => buildFromNames('北京烤鸭', '烤龙')).toThrow('popular-dishes.tsv:3: "烤龙"');
});

it('rejects a dish that is listed under two names', () => {
  expect(() => buildFromNames('宫保鸡丁', '宫爆鸡丁')).toThrow('popular-dishes.tsv:3: duplicate dish');
});
