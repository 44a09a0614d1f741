import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { Paper } from '@mantine/core';
import type { ReactNode } from 'react';
import { useHasRole } from '~/features/operators/roles';
import { pageAt } from '~/shell/pages';
import { Empty, List, Mark, PageTabs, SmallTable, type Tab, useFormat, useMetalNames } from '~/ui';

const OWNER_COLUMNS = ['fullName', 'payee', 'phone', 'subject'];

function ShortList({ head, body }: { head: string[]; body: ReactNode[][] }): ReactNode {
  const { t } = useLingui();
  return body.length > 0 ? (
    <Paper className="rows">
      <SmallTable head={head} rows={body} />
    </Paper>
  ) : (
    <Empty>{t`Nothing has been recorded here yet.`}</Empty>
  );
}

/** Everything that the customer has done, as far as the operator's role may see it. */
export function CustomerRecords({ customer: { id, devices, plans } }: { customer: Schemas['Customer'] }): ReactNode {
  const { t } = useLingui();
  const [{ figure, day, moment }, metalNames, hasRole] = [useFormat(), useMetalNames(), useHasRole()];

  function list(address: string, label: string): Tab[] {
    const [name = ''] = address.split('/');
    const roles = pageAt(name)?.roles;
    const fixed = name === 'audit' ? { subjectId: id } : { customerId: id };
    // A review shows the name and number that were claimed, which may not be the account's.
    const omit = name === 'kyc' ? [] : OWNER_COLUMNS;
    const content = <List url={`/operator/${address}`} fixed={fixed} omit={omit} />;
    return !roles || hasRole(...roles) ? [[name, label, content]] : [];
  }

  const planList = (
    <ShortList
      head={[t`Metal`, t`Amount (rials)`, t`Period`, t`Next purchase`]}
      body={plans.map(({ metal, amountRial, every, nextOn }) => [
        metalNames[metal],
        figure(amountRial),
        every === 'week' ? t`Weekly` : t`Monthly`,
        nextOn ? day(nextOn) : t`Paused`,
      ])}
    />
  );
  const deviceNames = new Map([
    ['Web', t`Web browser`],
    ['Android', t`Android`],
    ['iPhone', t`iPhone`],
  ]);
  const deviceList = (
    <ShortList
      head={[t`Device`, t`First sign-in`, t`Last seen`, t`State`]}
      body={devices.map(({ name, createdAt, seenAt, trusted }) => [
        <bdi key="name">{deviceNames.get(name) ?? name}</bdi>,
        moment(createdAt),
        moment(seenAt),
        <Mark key="state" tone={trusted ? 'good' : undefined}>
          {trusted ? t`Known` : t`Needs the PIN`}
        </Mark>,
      ])}
    />
  );
  return (
    <PageTabs
      tabs={[
        ...list('transactions', t`History`),
        ...list('orders', t`Open orders`),
        ...list('deposits', t`Deposits`),
        ...list('withdrawals', t`Withdrawals`),
        ...list('transfers', t`Transfers`),
        ...list('facilities', t`Facilities`),
        ['plans', t`Savings`, planList],
        ...list('deliveries', t`Deliveries`),
        ...list('store-orders', t`Store`),
        ...list('slots', t`Consultations`),
        ...list('kyc', t`Identity`),
        ...list('cards', t`Cards`),
        ['devices', t`Devices`, deviceList],
        ...list('books/journal', t`Journal`),
        ...list('audit', t`Audit log`),
      ]}
    />
  );
}
