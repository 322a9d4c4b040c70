import type { RecognizedLine } from '../menu/recognizedPage';

/** Rebuilds a screenshot's text row by row. Recognisers return a column of labels before the column of values. */
export function joinRecognizedLines(lines: readonly RecognizedLine[]): string {
  const rows: RecognizedLine[][] = [];
  for (const line of [...lines].sort((first, second) => (first.frame?.top ?? 0) - (second.frame?.top ?? 0))) {
    const lastRow = rows.at(-1);
    const rowFrame = lastRow?.[0]?.frame;
    if (lastRow && rowFrame && line.frame && line.frame.top < rowFrame.top + rowFrame.height / 2) {
      lastRow.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.map(joinRow).join('\n');
}

function joinRow(row: RecognizedLine[]): string {
  return row
    .sort((first, second) => (first.frame?.left ?? 0) - (second.frame?.left ?? 0))
    .map(line => line.text)
    .join(' ');
}
