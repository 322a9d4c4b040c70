import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A few rows in one card, with dividers. `VirtualRowGroup` is the same for long lists. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
