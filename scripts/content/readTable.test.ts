import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { readTable } from './readTable';

const contentDirectory = mkdtempSync(path.join(tmpdir(), 'table-'));

afterAll(() => rmSync(contentDirectory, { recursive: true }));

function readTableText(text) {
  const filePath = path.join(contentDirectory, 'sample.tsv');
  writeFileSync(filePath, text);
  return readTable(filePath, z.object({ zh: z.string(), en: z.string() }));
}

it('removes the quoting that a spreadsheet adds', () => {
  expect(readTableText('zh\ten\r\n茶\t"Tea, or ""cha"""\r\n')).toMatchObject([{ zh: '茶', en: 'Tea, or "cha"' }]);
});

it('ignores the case of the header', () => {
  expect(readTableText('ZH\tEn\n茶\tTea\n')).toMatchObject([{ zh: '茶', en: 'Tea' }]);
});

it.each(['en\nTea\n', 'zh,en\n茶,Tea\n'])('names the column that the header of %j lacks', text => {
  expect(() => readTableText(text)).toThrow('sample.tsv:1: the tab-separated header has no column "zh"');
});
