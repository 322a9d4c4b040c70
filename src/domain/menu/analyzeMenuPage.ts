import type { MenuIndex } from './buildMenuIndex';
import { createMenuItem } from './createMenuItem';
import { isMenuItem } from './isMenuItem';
import { isItemName, listWithParts, type Entry } from './layout/entry';
import { groupEntries } from './layout/groupEntries';
import { joinCharacterBoxes } from './layout/joinCharacterBoxes';
import { splitLine, type Cell } from './layout/splitLine';
import { createTextBox } from './layout/textBox';
import type { MenuItem } from './menuItem';
import { analyzeName } from './name/analyzeName';
import type { RecognizedLine } from './recognizedPage';

export interface MenuPageAnalysis {
  items: MenuItem[];
  /** Headings, phone numbers, addresses and noise. Never text that carries an allergen or diet warning. */
  otherLines: RecognizedLine[];
}

export function analyzeMenuPage(lines: readonly RecognizedLine[], menuIndex: MenuIndex): MenuPageAnalysis {
  const recognizedBoxes = lines
    .map((line, index) => createTextBox(line, lines.length - index, menuIndex))
    .filter(({ text }) => text !== '');
  const boxes = joinCharacterBoxes(recognizedBoxes, menuIndex);
  const entriesByLine = boxes.map(box => splitLine(box, menuIndex).map(cell => createEntry(cell, menuIndex)));
  const nameEntries = groupEntries(entriesByLine, menuIndex).filter(isItemName);

  const itemLines = new Set(nameEntries.flatMap(listWithParts).map(({ cell }) => cell.line));
  return {
    items: nameEntries.map(createMenuItem),
    otherLines: boxes
      .filter(box => !itemLines.has(box))
      .map(({ sourceText, frame, isMeasured }) => (isMeasured ? { text: sourceText, frame } : { text: sourceText })),
  };
}

function createEntry(cell: Cell, menuIndex: MenuIndex): Entry {
  const name = cell.text === '' ? null : analyzeName(cell.sourceText, cell.text, menuIndex);
  // Stray characters beside a price, such as a misread ¥, are not its name.
  const isPriceOnly = name && cell.prices.length > 0 && !isMenuItem(name, true);
  return { cell, name: isPriceOnly ? null : name, owner: null, parts: [], nearbyIngredients: [] };
}
