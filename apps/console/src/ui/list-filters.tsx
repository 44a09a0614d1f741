import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { NativeSelect, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useNavigate, useSearch } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { DayInput } from './day-input';
import { useFormat } from './use-format';

export type Filters = Record<string, string | undefined>;

/** Filters live in the address, so that a view can be bookmarked or sent to a colleague. */
export function useFilters(): [Filters, (change: Filters) => void] {
  const navigate = useNavigate();
  return [
    useSearch({ strict: false }),
    (change) => void navigate({ to: '.', replace: true, search: (before: Filters) => ({ ...before, ...change }) }),
  ];
}

export function ListFilters({ list, search }: { list: Schemas['OperatorList']; search?: string }): ReactNode {
  const { t } = useLingui();
  const { text } = useFormat();
  const [filters, setFilters] = useFilters();
  const setSearch = useDebouncedCallback((q: string) => setFilters({ q: q.trim() }), 250);
  return (
    <>
      {search ? (
        <TextInput
          size="xs"
          w={320}
          label={search}
          defaultValue={filters.q}
          onChange={({ target }) => setSearch(target.value)}
          data-testid="search"
        />
      ) : null}
      {list.columns.map(({ key, label, choices }) =>
        choices ? (
          <NativeSelect
            key={key}
            size="xs"
            name={key}
            label={text(label)}
            value={filters[key] ?? ''}
            onChange={({ target }) => setFilters({ [key]: target.value })}
            data={[
              { value: '', label: t`All` },
              ...Object.entries(choices).map(([value, words]) => ({ value, label: text(words) })),
            ]}
          />
        ) : null,
      )}
      {list.dated
        ? (['from', 'to'] as const).map((end) => (
            <DayInput
              key={end}
              size="xs"
              w={130}
              name={end}
              label={end === 'from' ? t`From` : t`To`}
              value={filters[end]}
              onChange={(day) => setFilters({ [end]: day })}
            />
          ))
        : null}
    </>
  );
}
