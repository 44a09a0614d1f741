import { useLingui } from '@lingui/react/macro';
import { Anchor, Group, Paper, Table, VisuallyHidden } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { Cell, type Column, type Item, isFigure } from './cell';
import { RowContext } from './row-facts';
import { useFormat } from './use-format';

interface Props {
  columns: Column[];
  items: Item[];
  /** The column that leads to the row's customer. */
  linked?: Column;
  actions?(item: Item): ReactNode;
}

/** Units line up on the right in both languages. */
function alignmentOf(column: Column): { ta?: 'right'; 'data-figure': boolean } {
  return { ta: isFigure(column) ? 'right' : undefined, 'data-figure': isFigure(column) };
}

export function ListTable({ columns, items, linked, actions }: Props): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const filled = columns.filter(({ key }) => items.some((item) => item[key]));
  // The lines of a journal entry share its id. A row with actions must keep its dialog while others come and go.
  const keyed = items.map((item, place) => ({ item, key: actions ? item.id : `${item.id} ${place}` }));

  function content(item: Item, column: Column): ReactNode {
    const cell = <Cell column={column} value={item[column.key]} />;
    return column === linked && item.customerId ? (
      <Anchor inherit component={Link} to={`/customers/${item.customerId}`} data-testid="customer">
        {item[column.key] ? cell : t`No name yet`}
      </Anchor>
    ) : (
      cell
    );
  }

  return (
    <Paper className="rows" tabIndex={0}>
      <Table className="stacks" verticalSpacing={5} horizontalSpacing={8}>
        <Table.Thead>
          <Table.Tr>
            {filled.map((column) => (
              <Table.Th key={column.key} {...alignmentOf(column)}>
                {text(column.label)}
              </Table.Th>
            ))}
            {actions ? (
              <Table.Th className="actions">
                <VisuallyHidden>{t`Actions`}</VisuallyHidden>
              </Table.Th>
            ) : null}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {keyed.map(({ item, key }) => (
            <Table.Tr key={key}>
              {filled.map((column) => (
                <Table.Td key={column.key} data-label={text(column.label)} {...alignmentOf(column)}>
                  {content(item, column)}
                </Table.Td>
              ))}
              {actions ? (
                <Table.Td className="actions">
                  <Group gap={6} wrap="nowrap" justify="end">
                    <RowContext value={{ columns, item }}>{actions(item)}</RowContext>
                  </Group>
                </Table.Td>
              ) : null}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Paper>
  );
}
