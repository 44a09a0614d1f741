import { useLingui } from '@lingui/react/macro';
import { SimpleGrid, Tabs, Text } from '@mantine/core';
import { useParams } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { api, useGet } from '~/api/client';
import { useHasRole } from '~/features/operators/use-role';
import { Action, List, Loaded, Page, Panel, useCommonFields, useFormat } from '~/ui';
import { AccountSummary } from './account-summary';

export function CustomersPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page title={t`Customers`}>
      <List url="/operator/customers" search={t`Mobile, name, national ID or tracking number`} />
    </Page>
  );
}

function Records({ customerId }: { customerId: string }): ReactNode {
  const { t } = useLingui();
  const hasRole = useHasRole();
  const [finance, compliance, fulfilment] = [hasRole('finance'), hasRole('compliance'), hasRole('fulfilment')];
  const lists = (
    [
      ['transactions', t`History`, true],
      ['orders', t`Open orders`, true],
      ['kyc', t`Identity reviews`, compliance],
      ['cards', t`Cards`, compliance],
      ['withdrawals', t`Withdrawals`, finance],
      ['facilities', t`Facilities`, finance],
      ['deliveries', t`Deliveries`, fulfilment],
      ['store-orders', t`Store orders`, fulfilment],
      ['books/journal', t`Journal`, finance],
      ['audit', t`Audit log`, finance || compliance],
    ] as const
  ).filter(([, , allowed]) => allowed);
  return (
    <Tabs defaultValue="transactions" keepMounted={false}>
      <Tabs.List mb="xs">
        {lists.map(([name, label]) => (
          <Tabs.Tab key={name} value={name}>
            {label}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {lists.map(([name]) => (
        <Tabs.Panel key={name} value={name}>
          <List url={`/operator/${name}`} fixed={name === 'audit' ? { q: customerId } : { customerId }} />
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}

export function CustomerPage(): ReactNode {
  const { t } = useLingui();
  const [{ moment }, { reason }, hasRole] = [useFormat(), useCommonFields(), useHasRole()];
  const path: { id: string } = useParams({ strict: false });
  const query = useGet('/operator/customers/{id}', { path });
  const adjustment = {
    direction: { label: t`Direction`, choices: { credit: t`Add to the account`, debit: t`Take from the account` } },
    asset: { label: t`Asset`, choices: { rial: t`Wallet (rials)`, gold: t`Gold (g)`, silver: t`Silver (g)` } },
    amount: { label: t`Amount`, kind: 'code' },
    reason,
  } as const;
  const tools = (
    <>
      {hasRole('finance') && (
        <Action
          testId="adjust"
          label={t`Correct a balance`}
          fields={adjustment}
          send={(values, command) =>
            api.post('/operator/customers/{id}/adjust', {
              ...command,
              path,
              body: { ...values, asset: values.asset as 'rial', direction: values.direction as 'credit' },
            })
          }
        />
      )}
      {hasRole('compliance', 'support') && (
        <Action
          testId="sign-out-devices"
          label={t`Sign out all devices`}
          question={t`Each device will need an SMS code and the PIN again.`}
          fields={{ reason }}
          send={(body) => api.post('/operator/customers/{id}/sign-out', { path, body })}
        />
      )}
      {hasRole('compliance', 'support') && !query.data?.frozen && (
        <Action
          testId="freeze"
          label={t`Freeze`}
          question={t`Only an identity review unfreezes it.`}
          fields={{ reason }}
          send={(body) => api.post('/operator/customers/{id}/freeze', { path, body })}
        />
      )}
    </>
  );
  return (
    <Page title={t`Customer`} tools={tools}>
      <Loaded query={query}>
        {(customer) => (
          <SimpleGrid cols={{ base: 1, md: 3 }}>
            <AccountSummary customer={customer} />
            <Panel
              title={t`Notes`}
              testId="notes"
              tools={
                <Action
                  testId="add-note"
                  label={t`Add`}
                  fields={{ text: { label: t`Note`, kind: 'long' } }}
                  send={(body) => api.post('/operator/customers/{id}/notes', { path, body })}
                />
              }
            >
              {customer.notes.map(({ id, text, author, at }) => (
                <div key={id}>
                  <Text size="sm" dir="auto">
                    {text}
                  </Text>
                  <Text size="xs" c="dimmed">
                    <bdi>{author}</bdi> · {moment(at)}
                  </Text>
                </div>
              ))}
            </Panel>
          </SimpleGrid>
        )}
      </Loaded>
      <Records customerId={path.id} />
    </Page>
  );
}
