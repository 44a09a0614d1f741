import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useFilters } from './use-filters';

/** What is typed becomes `q` in the address. */
export function SearchBox({ label }: { label: string }): ReactNode {
  const [{ q = '' }, setFilters] = useFilters();
  const [draft, setDraft] = useState<string>();
  const search = useDebouncedCallback((typed: string) => setFilters({ q: typed.trim() }), 250);
  return (
    <TextInput
      size="xs"
      w={300}
      label={label}
      maxLength={100}
      leftSection={<Search size={14} />}
      value={draft ?? q}
      onChange={({ target }) => {
        setDraft(target.value);
        search(target.value);
      }}
      onBlur={() => {
        search.flush();
        setDraft(undefined);
      }}
      data-testid="search"
    />
  );
}
