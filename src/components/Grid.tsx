import { Children, type ReactNode } from 'react';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Column } from './Column';
import { Row } from './Row';

interface GridProps {
  /** Halved at large text sizes. */
  columnCount: number;
  gap?: 'sm' | 'md';
  children: ReactNode;
}

/** Cells of equal width, and of equal height within a row. */
export function Grid({ columnCount, gap = 'md', children }: GridProps) {
  const cellsPerRow = useIsLargeText() ? Math.ceil(columnCount / 2) : columnCount;
  const cells = Children.toArray(children);
  return (
    <Column gap={gap}>
      {Array.from({ length: Math.ceil(cells.length / cellsPerRow) }, (_row, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {Array.from({ length: cellsPerRow }, (_cell, columnIndex) => (
            <Column key={columnIndex} flex={1}>
              {cells[rowIndex * cellsPerRow + columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
