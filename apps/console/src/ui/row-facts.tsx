import { createContext, type ReactNode } from 'react';
import { Cell, type Column, type Item } from './cell';
import { Facts } from './facts';
import { useFormat } from './use-format';

interface Row {
  columns: Column[];
  item: Item;
}

/** The row that the actions inside it are about. */
export const RowContext = createContext<Row | undefined>(undefined);

export function RowFacts({ columns, item }: Row): ReactNode {
  const { text } = useFormat();
  return (
    <Facts
      rows={columns.map((column) => [
        text(column.label),
        item[column.key] && <Cell key={column.key} column={column} value={item[column.key]} />,
      ])}
    />
  );
}
