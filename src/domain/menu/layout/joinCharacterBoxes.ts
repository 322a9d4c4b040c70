import type { MenuIndex } from '../buildMenuIndex';
import type { Frame } from '../recognizedPage';
import { NEIGHBOR_COUNT, uniteFrames, type TextBox } from './textBox';

/** Maps a box to the one that continues its text. */
type Links = Map<TextBox, TextBox>;

const ONE_IDEOGRAPH = /^[\u3400-\u9fff]$/;
// Gaps are in font sizes. A name of two characters is often justified to the width of its longer neighbours.
const MAX_CHARACTER_GAP = 2.2;
const MAX_GAP_INSIDE_WORD = 4;
const MAX_SIZE_RATIO = 1.6;

/** Joins names that the recogniser split into one box a character, in rows or in columns. */
export function joinCharacterBoxes(boxes: TextBox[], menuIndex: MenuIndex): TextBox[] {
  if (!boxes.some(isCharacter)) {
    return boxes;
  }
  const rowLinks = linkBoxes(boxes, frame => frame, menuIndex);
  const columnLinks = linkBoxes(boxes, transposeFrame, menuIndex);
  // A grid of characters can be read either way, so the direction that spells more words goes first.
  const countWords = (links: Links) => [...links].filter(([box, next]) => spellsWord(box, next, menuIndex)).length;
  const directions = countWords(columnLinks) > countWords(rowLinks) ? [columnLinks, rowLinks] : [rowLinks, columnLinks];

  const replacements = new Map<TextBox, TextBox[]>();
  for (const chain of directions.flatMap(listChains)) {
    const hasWord = chain.some((box, index) => spellsWord(box, chain[index + 1], menuIndex));
    if (hasWord && !chain.some(box => replacements.has(box))) {
      chain.forEach((box, index) => replacements.set(box, index === 0 ? [chain.reduce(concatenateBoxes)] : []));
    }
  }
  return boxes.flatMap(box => replacements.get(box) ?? box);
}

function isCharacter({ text }: TextBox): boolean {
  return text.length === 1 && ONE_IDEOGRAPH.test(text);
}

function spellsWord(
  box: TextBox,
  next: TextBox | undefined,
  { maxNameLengthByPrefix, dishesByName }: MenuIndex,
): boolean {
  return (
    next !== undefined &&
    (maxNameLengthByPrefix.has(box.text.slice(-1) + next.text.charAt(0)) || dishesByName.has(box.text + next.text))
  );
}

function transposeFrame({ left, top, width, height }: Frame): Frame {
  return { left: top, top: left, width: height, height: width };
}

/** Links each character to its nearest boxes on the same row, after `orientFrame` has made the text horizontal. */
function linkBoxes(boxes: TextBox[], orientFrame: (frame: Frame) => Frame, menuIndex: MenuIndex): Links {
  const nodes = boxes
    .map(box => {
      const { left, top, width, height } = orientFrame(box.frame);
      return {
        box,
        left,
        right: left + width,
        middle: top + height / 2,
        size: isCharacter(box) ? Math.max(width, height) : height,
      };
    })
    .sort((first, second) => first.middle - second.middle);

  const links: Links = new Map();
  nodes.forEach((node, index) => {
    if (!isCharacter(node.box)) {
      return;
    }
    const row = nodes
      .slice(Math.max(index - NEIGHBOR_COUNT, 0), index + NEIGHBOR_COUNT)
      .filter(({ middle }) => Math.abs(middle - node.middle) <= node.size / 2)
      .sort((first, second) => first.left - second.left);
    const column = row.indexOf(node);
    for (const [first, second] of [
      [row[column - 1], node],
      [node, row[column + 1]],
    ]) {
      if (
        first &&
        second &&
        Math.max(first.size / second.size, second.size / first.size) <= MAX_SIZE_RATIO &&
        second.left - first.right <= node.size * getMaxGap(first.box, second.box, menuIndex)
      ) {
        links.set(first.box, second.box);
      }
    }
  });
  return links;
}

function getMaxGap(box: TextBox, next: TextBox, menuIndex: MenuIndex): number {
  const isWord = spellsWord(box, next, menuIndex);
  if (isCharacter(box) && isCharacter(next)) {
    return isWord ? MAX_GAP_INSIDE_WORD : MAX_CHARACTER_GAP;
  }
  return isWord ? MAX_CHARACTER_GAP : -Infinity;
}

function listChains(links: Links): TextBox[][] {
  const continuations = new Set(links.values());
  const visitedBoxes = new Set<TextBox>();
  return [...links.keys()]
    .filter(box => !continuations.has(box))
    .map(firstBox => {
      const chain: TextBox[] = [];
      for (let box: TextBox | undefined = firstBox; box && !visitedBoxes.has(box); box = links.get(box)) {
        visitedBoxes.add(box);
        chain.push(box);
      }
      return chain;
    });
}

function concatenateBoxes(first: TextBox, second: TextBox): TextBox {
  return {
    sourceText: first.sourceText + second.sourceText,
    text: first.text + second.text,
    frame: uniteFrames(first.frame, second.frame),
    isMeasured: first.isMeasured,
  };
}
