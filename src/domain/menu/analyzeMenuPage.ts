import type { MenuIndex } from './buildMenuIndex';
import { isMenuItem } from './isMenuItem';
import { attachLeadingPrices } from './layout/attachLeadingPrices';
import { attachLinesBelow } from './layout/attachLinesBelow';
import { attachRowPrices } from './layout/attachRowPrices';
import { hasPrice, type Entry } from './layout/entry';
import { joinCharacterBoxes } from './layout/joinCharacterBoxes';
import { splitLine, type Cell } from './layout/splitLine';
import { createTextBox, uniteFrames, type TextBox } from './layout/textBox';
import type { MenuItem } from './menuItem';
import { analyzeName } from './name/analyzeName';
import type { RecognizedLine } from './recognizedPage';

export interface MenuPageAnalysis {
  items: MenuItem[];
  /** Headings, phone numbers, addresses and noise. Never text that carries an allergen or diet warning. */
  otherLines: RecognizedLine[];
}

export function analyzeMenuPage(lines: readonly RecognizedLine[], menuIndex: MenuIndex): MenuPageAnalysis {
  const recognizedBoxes = lines.map((line, index) => createTextBox(line, lines.length - index, menuIndex));
  const boxes = joinCharacterBoxes(
    recognizedBoxes.filter(({ text }) => text !== ''),
    menuIndex,
  );
  const entriesByLine = boxes.map(box => splitLine(box, menuIndex).map(cell => createEntry(cell, menuIndex)));
  const entries = entriesByLine.flat();
  attachRowPrices(entries);
  entriesByLine.forEach(attachLeadingPrices);
  attachLinesBelow(entries);

  const items: MenuItem[] = [];
  const itemLines = new Set<TextBox>();
  for (const entry of entries) {
    if (entry.name && !entry.owner && isMenuItem(entry.name, hasPrice(entry))) {
      const parts = listParts(entry);
      items.push(createItem(entry.name.item, entry.cell, parts));
      [entry, ...parts].forEach(({ cell }) => itemLines.add(cell.line));
    }
  }
  const otherLines = boxes
    .filter(box => !itemLines.has(box))
    .map(({ sourceText, frame, isMeasured }) => (isMeasured ? { text: sourceText, frame } : { text: sourceText }));
  return { items, otherLines };
}

function createEntry(cell: Cell, menuIndex: MenuIndex): Entry {
  const name = cell.text === '' ? null : analyzeName(cell.sourceText, cell.text, menuIndex);
  // Stray characters beside a price, such as a misread ¥, are not its name.
  const isPriceOnly = name && cell.prices.length > 0 && !isMenuItem(name, true);
  return { cell, name: isPriceOnly ? null : name, owner: null, parts: [] };
}

function listParts({ parts }: Entry): Entry[] {
  return parts.flatMap(part => [part, ...listParts(part)]);
}

function createItem(nameItem: MenuItem, cell: Cell, parts: Entry[]): MenuItem {
  const item = { ...nameItem, prices: cell.prices, frame: cell.isMeasured ? cell.frame : null };
  for (const part of parts) {
    item.prices = [...item.prices, ...part.cell.prices];
    item.frame &&= uniteFrames(item.frame, part.cell.frame);
    if (part.name) {
      const { ingredients } = part.name.item;
      const usual = new Set([...item.ingredients.usual, ...ingredients.usual]);
      const optional = new Set([...item.ingredients.optional, ...ingredients.optional]);
      item.ingredients = { usual: [...usual], optional: [...optional].filter(ingredient => !usual.has(ingredient)) };
    }
  }
  return item;
}
