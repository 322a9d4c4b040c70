// Reads one page a line as JSON on standard input and writes one result a line. docs/menu-analysis.md has the format.
import { createInterface } from 'node:readline';
import { z } from 'zod';
import type { WarningLevel } from '../src/domain/allergens/findWarning';
import { listAllergens } from '../src/domain/allergens/listAllergens';
import { analyzeMenuPage } from '../src/domain/menu/analyzeMenuPage';
import { buildMenuIndex } from '../src/domain/menu/buildMenuIndex';
import type { MenuItem } from '../src/domain/menu/menuItem';
import { buildDictionary } from './content/dictionary/buildDictionary';

const frameSchema = z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() });
const pageSchema = z.object({ lines: z.array(z.object({ text: z.string(), frame: frameSchema.optional() })) });

const menuIndex = buildMenuIndex(buildDictionary('content'));
let lineNumber = 0;

createInterface({ input: process.stdin }).on('line', json => {
  lineNumber++;
  if (json.trim() === '') {
    return;
  }
  try {
    const { items, otherLines } = analyzeMenuPage(pageSchema.parse(JSON.parse(json.trim())).lines, menuIndex);
    console.log(JSON.stringify({ items: items.map(serializeItem), otherLines: otherLines.map(({ text }) => text) }));
  } catch (error) {
    console.error(`line ${lineNumber}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
    process.exitCode = 1;
  }
});

function serializeItem({ sourceText, en, matchType, unknownText, prices, ingredients }: MenuItem) {
  const warnings = listAllergens(ingredients);
  const listAllergenIds = (level: WarningLevel) =>
    warnings.filter(warning => warning.level === level).map(warning => warning.allergenId);
  return {
    sourceText,
    en,
    matchType,
    unknownText,
    price: prices.find(price => price.kind === 'fixed')?.amount ?? null,
    containedAllergenIds: listAllergenIds('contains'),
    possibleAllergenIds: listAllergenIds('mayContain'),
  };
}
