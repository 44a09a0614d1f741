import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import * as icon from 'lucide-react';
import type { Role } from '~/features/operators/roles';

export interface PageEntry {
  /** Also the name of the server's queue whose count stands beside it. */
  path: string;
  label: MessageDescriptor;
  icon: icon.LucideIcon;
  /** Besides admins. Left out, everyone. The server checks the same. */
  roles?: Role[];
  /** The filter that shows the queue, which links open with while anything waits. */
  search?: Record<string, string>;
}

export const groups: { label: MessageDescriptor; pages: PageEntry[] }[] = [
  {
    label: msg`Desk`,
    pages: [
      { path: '', label: msg`Today`, icon: icon.Sun },
      {
        path: 'approvals',
        label: msg`Second approval`,
        icon: icon.CheckCheck,
        roles: ['finance', 'fulfilment', 'compliance'],
        search: { state: 'pending' },
      },
      { path: 'customers', label: msg`Customers`, icon: icon.Users },
      { path: 'kyc', label: msg`Identity reviews`, icon: icon.IdCard, roles: ['compliance'] },
      { path: 'cards', label: msg`Cards`, icon: icon.CreditCard, roles: ['compliance'], search: { state: 'review' } },
    ],
  },
  {
    label: msg`Money`,
    pages: [
      { path: 'prices', label: msg`Prices`, icon: icon.ChartLine, roles: ['finance'] },
      {
        path: 'deposits',
        label: msg`Deposits`,
        icon: icon.ArrowDownToLine,
        roles: ['finance'],
        search: { status: 'pending' },
      },
      { path: 'withdrawals', label: msg`Withdrawals`, icon: icon.ArrowUpFromLine, roles: ['finance'] },
      { path: 'paya', label: msg`Paya batches`, icon: icon.Landmark, roles: ['finance'] },
      { path: 'facilities', label: msg`Facilities`, icon: icon.CalendarClock, roles: ['finance'] },
      { path: 'books', label: msg`Books`, icon: icon.BookText, roles: ['finance'] },
    ],
  },
  {
    label: msg`Metal`,
    pages: [
      { path: 'vault', label: msg`Vault`, icon: icon.Vault, roles: ['finance', 'fulfilment'] },
      {
        path: 'transfers',
        label: msg`Transfers`,
        icon: icon.ArrowLeftRight,
        roles: ['finance'],
        search: { state: 'pending' },
      },
      { path: 'deliveries', label: msg`Deliveries`, icon: icon.Truck, roles: ['fulfilment'] },
      { path: 'store-orders', label: msg`Store orders`, icon: icon.Package, roles: ['fulfilment'] },
      { path: 'products', label: msg`Products`, icon: icon.Gem, roles: ['fulfilment'] },
    ],
  },
  {
    label: msg`Support`,
    pages: [
      { path: 'chat', label: msg`Chat`, icon: icon.MessageCircle, roles: ['support'] },
      { path: 'slots', label: msg`Consultations`, icon: icon.Phone, roles: ['support'] },
      { path: 'articles', label: msg`Articles`, icon: icon.BookOpen, roles: ['support'] },
    ],
  },
  {
    label: msg`Control`,
    pages: [
      { path: 'settings', label: msg`Settings`, icon: icon.Settings, roles: ['finance'] },
      { path: 'holidays', label: msg`Holidays`, icon: icon.CalendarDays, roles: ['finance'] },
      { path: 'operators', label: msg`Operators`, icon: icon.UserCog, roles: [] },
      { path: 'audit', label: msg`Audit log`, icon: icon.ScrollText, roles: ['finance', 'compliance'] },
    ],
  },
];

export const pages: PageEntry[] = groups.flatMap((group) => group.pages);

export function pageAt(path: string): PageEntry | undefined {
  return pages.find((entry) => entry.path === path);
}
