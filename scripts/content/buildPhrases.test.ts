import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PHRASE_CATEGORIES } from '../../src/domain/cards/phrase';
import { buildPhrases } from './buildPhrases';

describe('buildPhrases', () => {
  const contentDirectory = mkdtempSync(path.join(tmpdir(), 'phrases-'));
  afterAll(() => rmSync(contentDirectory, { recursive: true }));

  function buildRows(...rows: string[]) {
    writeFileSync(
      path.join(contentDirectory, 'phrases.tsv'),
      ['id\tcategory\tzh\tpinyin\ten\tanswer_set', ...rows].join('\n'),
    );
    return buildPhrases(contentDirectory);
  }

  it('rejects a duplicate ID', () => {
    expect(() => buildRows('a\ttaxi\t停\ttíng\tStop', 'a\ttaxi\t走\tzǒu\tGo')).toThrow('phrases.tsv:3: duplicate id');
  });

  it('rejects a yes/no question with no answer set', () => {
    expect(() => buildRows('a\tfood\t有水吗？\tYǒu shuǐ ma?\tAny water?')).toThrow('has no answer_set');
  });

  it('rejects an answer set whose verb is not in the question', () => {
    expect(() => buildRows('a\tfood\t有水吗？\tYǒu shuǐ ma?\tAny water?\tcan')).toThrow('does not answer');
  });
});

describe('phrases.tsv', () => {
  const phrases = buildPhrases('content');

  it('has at least 200 phrases', () => {
    expect(phrases.length).toBeGreaterThanOrEqual(200);
  });

  it('covers every category', () => {
    expect(new Set(phrases.map(({ category }) => category))).toEqual(new Set(PHRASE_CATEGORIES));
  });

  it('keeps each phrase short enough to be copied into a user’s card', () => {
    expect(phrases.filter(({ zh, en }) => zh.length > 200 || en.length > 200)).toEqual([]);
  });
});
