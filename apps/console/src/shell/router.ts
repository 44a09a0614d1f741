import { createRootRoute, createRoute, createRouter, lazyRouteComponent } from '@tanstack/react-router';
import { BrokenPage, NoSuchPage } from './dead-ends';
import { Shell } from './shell';

const root = createRootRoute({ component: Shell });
const page = lazyRouteComponent;
const components = {
  '/': page(() => import('~/features/today/today-page'), 'TodayPage'),
  '/approvals': page(() => import('~/features/operators/approvals-page'), 'ApprovalsPage'),
  '/customers': page(() => import('~/features/customers/customers-page'), 'CustomersPage'),
  '/kyc': page(() => import('~/features/kyc/kyc-page'), 'KycPage'),
  '/cards': page(() => import('~/features/cards/cards-page'), 'CardsPage'),
  '/prices': page(() => import('~/features/prices/prices-page'), 'PricesPage'),
  '/deposits': page(() => import('~/features/deposits/deposits-page'), 'DepositsPage'),
  '/withdrawals': page(() => import('~/features/withdrawals/withdrawals-page'), 'WithdrawalsPage'),
  '/paya': page(() => import('~/features/withdrawals/paya-page'), 'PayaPage'),
  '/facilities': page(() => import('~/features/facility/facilities-page'), 'FacilitiesPage'),
  '/books': page(() => import('~/features/books/books-page'), 'BooksPage'),
  '/vault': page(() => import('~/features/vault/vault-page'), 'VaultPage'),
  '/transfers': page(() => import('~/features/transfers/transfers-page'), 'TransfersPage'),
  '/deliveries': page(() => import('~/features/delivery/deliveries-page'), 'DeliveriesPage'),
  '/store-orders': page(() => import('~/features/store/store-orders-page'), 'StoreOrdersPage'),
  '/products': page(() => import('~/features/store/products-page'), 'ProductsPage'),
  '/chat': page(() => import('~/features/support/chat-page'), 'ChatPage'),
  '/slots': page(() => import('~/features/learn/slots-page'), 'SlotsPage'),
  '/articles': page(() => import('~/features/learn/articles-page'), 'ArticlesPage'),
  '/settings': page(() => import('~/features/settings/settings-page'), 'SettingsPage'),
  '/holidays': page(() => import('~/features/calendar/holidays-page'), 'HolidaysPage'),
  '/operators': page(() => import('~/features/operators/operators-page'), 'OperatorsPage'),
  '/audit': page(() => import('~/features/operators/audit-page'), 'AuditPage'),
  '/customers/$id': page(() => import('~/features/customers/customer-page'), 'CustomerPage'),
};

export const router = createRouter({
  basepath: '/console',
  routeTree: root.addChildren(
    Object.entries(components).map(([path, component]) => createRoute({ getParentRoute: () => root, path, component })),
  ),
  defaultPreload: 'intent',
  defaultNotFoundComponent: NoSuchPage,
  defaultErrorComponent: BrokenPage,
  // Filters are plain text: the default would read a national ID as a number, and drop its zeros.
  parseSearch: (search) => Object.fromEntries(new URLSearchParams(search)),
  stringifySearch: (filters) =>
    `?${new URLSearchParams(Object.entries(filters).filter(([, value]) => value))}`.replace(/^\?$/, ''),
});
