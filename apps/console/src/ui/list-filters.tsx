import { useLingui } from '@lingui/react/macro';
import { Box, Group, NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { type Column, isState, type ListAnswer } from './cell';
import { DayInput } from './day-input';
import { Pills } from './pills';
import { SearchBox } from './search-box';
import { useFilters } from './use-filters';
import { useFormat } from './use-format';

function ChoiceFilter({ column }: { column: Column }): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const [filters, setFilters] = useFilters();
  const { key, label, choices = {} } = column;
  const chosen = filters[key] ?? '';
  const names = {
    '': t`All`,
    ...Object.fromEntries(Object.entries(choices).map(([choice, words]) => [choice, text(words)])),
  };
  return isState(column) ? (
    <Box w="100%">
      <Pills
        label={text(label)}
        choices={names}
        value={chosen}
        onChange={(state) => setFilters({ [key]: state })}
        testId="state"
      />
    </Box>
  ) : (
    <NativeSelect
      size="xs"
      name={key}
      label={text(label)}
      value={chosen}
      onChange={({ target }) => setFilters({ [key]: target.value })}
      data={Object.entries(names).map(([value, name]) => ({ value, label: name }))}
      data-testid={`filter-${key}`}
    />
  );
}

export function ListFilters({ list, search }: { list: ListAnswer; search?: string }): ReactNode {
  const { t } = useLingui();
  const [filters, setFilters] = useFilters();
  const filtersFor = (columns: Column[]): ReactNode =>
    columns.map((column) => <ChoiceFilter key={column.key} column={column} />);
  const ends = list.dated ? Object.entries({ from: t`From`, to: t`To` }) : [];
  return (
    <>
      {filtersFor(list.columns.filter(isState))}
      {search ? <SearchBox label={search} /> : null}
      {filtersFor(list.columns.filter((column) => column.choices && !isState(column)))}
      <Group gap="xs">
        {ends.map(([end, label]) => (
          <DayInput
            key={end}
            size="xs"
            w={130}
            name={end}
            label={label}
            value={filters[end]}
            onChange={(day) => setFilters({ [end]: day })}
            data-testid={`filter-${end}`}
          />
        ))}
      </Group>
    </>
  );
}
