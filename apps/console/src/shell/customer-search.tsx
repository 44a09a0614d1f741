import { useLingui } from '@lingui/react/macro';
import { Kbd, TextInput } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { Search } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { useKey } from '~/ui';

/** A customer can call whatever page is open. */
export function CustomerSearch(): ReactNode {
  const { t } = useLingui();
  const navigate = useNavigate();
  const input = useRef<HTMLInputElement>(null);
  useKey('Slash', () => input.current?.focus());
  return (
    <form action={(typed) => void navigate({ to: '/customers', search: { q: String(typed.get('q')).trim() } })}>
      <TextInput
        ref={input}
        name="q"
        size="xs"
        maxLength={100}
        autoComplete="off"
        aria-label={t`Find a customer`}
        placeholder={t`Find a customer`}
        leftSection={<Search size={14} />}
        rightSection={<Kbd visibleFrom="sm">/</Kbd>}
        data-testid="find-customer"
      />
    </form>
  );
}
