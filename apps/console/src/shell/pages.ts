import type { Answer } from '@goldsilver/client';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { lazyRouteComponent, type RouteComponent } from '@tanstack/react-router';
import * as icon from 'lucide-react';

type Role = Answer<'get', '/operator/me'>['role'];

export interface PageEntry {
  /** Also the name of the server's queue whose count stands beside it. */
  path: string;
  label: MessageDescriptor;
  icon: icon.LucideIcon;
  /** Besides admins. Left out, everyone. The server checks the same. */
  roles?: Role[];
  /** The filter that the link opens with. */
  search?: Record<string, string>;
  component: RouteComponent;
}

const page = lazyRouteComponent;

export const groups: { label: MessageDescriptor; pages: PageEntry[] }[] = [
  {
    label: msg`Desk`,
    pages: [
      {
        path: '',
        label: msg`Today`,
        icon: icon.Sun,
        component: page(() => import('~/features/reports/today-page'), 'TodayPage'),
      },
      {
        path: 'approvals',
        label: msg`Second approval`,
        icon: icon.CheckCheck,
        roles: ['finance', 'fulfilment', 'compliance'],
        search: { state: 'pending' },
        component: page(() => import('~/features/operators/operators-pages'), 'ApprovalsPage'),
      },
      {
        path: 'customers',
        label: msg`Customers`,
        icon: icon.Users,
        component: page(() => import('~/features/customers/customers-pages'), 'CustomersPage'),
      },
      {
        path: 'kyc',
        label: msg`Identity reviews`,
        icon: icon.IdCard,
        roles: ['compliance'],
        component: page(() => import('~/features/kyc/kyc-page'), 'KycPage'),
      },
      {
        path: 'cards',
        label: msg`Cards`,
        icon: icon.CreditCard,
        roles: ['compliance'],
        search: { state: 'review' },
        component: page(() => import('~/features/cards/cards-page'), 'CardsPage'),
      },
    ],
  },
  {
    label: msg`Money`,
    pages: [
      {
        path: 'prices',
        label: msg`Prices`,
        icon: icon.ChartLine,
        roles: ['finance'],
        component: page(() => import('~/features/prices/prices-page'), 'PricesPage'),
      },
      {
        path: 'deposits',
        label: msg`Deposits`,
        icon: icon.ArrowDownToLine,
        roles: ['finance'],
        component: page(() => import('~/features/deposits/deposits-page'), 'DepositsPage'),
      },
      {
        path: 'withdrawals',
        label: msg`Withdrawals`,
        icon: icon.ArrowUpFromLine,
        roles: ['finance'],
        component: page(() => import('~/features/withdrawals/paya-pages'), 'WithdrawalsPage'),
      },
      {
        path: 'paya',
        label: msg`Paya batches`,
        icon: icon.Landmark,
        roles: ['finance'],
        component: page(() => import('~/features/withdrawals/paya-pages'), 'PayaPage'),
      },
      {
        path: 'facilities',
        label: msg`Facilities`,
        icon: icon.CalendarClock,
        roles: ['finance'],
        component: page(() => import('~/features/facility/facilities-page'), 'FacilitiesPage'),
      },
      {
        path: 'books',
        label: msg`Books`,
        icon: icon.BookText,
        roles: ['finance'],
        component: page(() => import('~/features/reports/books-page'), 'BooksPage'),
      },
    ],
  },
  {
    label: msg`Metal`,
    pages: [
      {
        path: 'vault',
        label: msg`Vault`,
        icon: icon.Vault,
        roles: ['finance', 'fulfilment'],
        component: page(() => import('~/features/vault/vault-page'), 'VaultPage'),
      },
      {
        path: 'transfers',
        label: msg`Transfers`,
        icon: icon.ArrowLeftRight,
        roles: ['finance'],
        component: page(() => import('~/features/transfers/transfers-page'), 'TransfersPage'),
      },
      {
        path: 'deliveries',
        label: msg`Deliveries`,
        icon: icon.Truck,
        roles: ['fulfilment'],
        component: page(() => import('~/features/delivery/deliveries-page'), 'DeliveriesPage'),
      },
      {
        path: 'store-orders',
        label: msg`Store orders`,
        icon: icon.Package,
        roles: ['fulfilment'],
        component: page(() => import('~/features/store/store-pages'), 'StoreOrdersPage'),
      },
      {
        path: 'products',
        label: msg`Products`,
        icon: icon.Gem,
        roles: ['fulfilment'],
        component: page(() => import('~/features/store/store-pages'), 'ProductsPage'),
      },
    ],
  },
  {
    label: msg`Support`,
    pages: [
      {
        path: 'chat',
        label: msg`Chat`,
        icon: icon.MessageCircle,
        roles: ['support'],
        component: page(() => import('~/features/support/chat-page'), 'ChatPage'),
      },
      {
        path: 'slots',
        label: msg`Consultations`,
        icon: icon.Phone,
        roles: ['support'],
        component: page(() => import('~/features/learn/learn-pages'), 'SlotsPage'),
      },
      {
        path: 'articles',
        label: msg`Articles`,
        icon: icon.BookOpen,
        roles: ['support'],
        component: page(() => import('~/features/learn/learn-pages'), 'ArticlesPage'),
      },
    ],
  },
  {
    label: msg`Control`,
    pages: [
      {
        path: 'settings',
        label: msg`Settings`,
        icon: icon.Settings,
        roles: ['finance'],
        component: page(() => import('~/features/settings/settings-page'), 'SettingsPage'),
      },
      {
        path: 'holidays',
        label: msg`Holidays`,
        icon: icon.CalendarDays,
        roles: ['finance'],
        component: page(() => import('~/features/calendar/holidays-page'), 'HolidaysPage'),
      },
      {
        path: 'operators',
        label: msg`Operators`,
        icon: icon.UserCog,
        roles: [],
        component: page(() => import('~/features/operators/operators-pages'), 'OperatorsPage'),
      },
      {
        path: 'audit',
        label: msg`Audit log`,
        icon: icon.ScrollText,
        roles: ['finance', 'compliance'],
        component: page(() => import('~/features/operators/operators-pages'), 'AuditPage'),
      },
    ],
  },
];
