import { createRootRoute, createRoute, createRouter, lazyRouteComponent } from '@tanstack/react-router';
import { groups } from './pages';
import { Shell } from './shell';

const root = createRootRoute({ component: Shell });
const customer = {
  path: 'customers/$id',
  component: lazyRouteComponent(() => import('~/features/customers/customers-pages'), 'CustomerPage'),
};

export const router = createRouter({
  basepath: '/console',
  routeTree: root.addChildren(
    [...groups.flatMap(({ pages }) => pages), customer].map(({ path, component }) =>
      createRoute({ getParentRoute: () => root, path: `/${path}`, component }),
    ),
  ),
  defaultPreload: 'intent',
  // Filters are plain text: the default would read a national ID as a number, and drop its zeros.
  parseSearch: (search) => Object.fromEntries(new URLSearchParams(search)),
  stringifySearch: (filters) =>
    `?${new URLSearchParams(Object.entries(filters).filter(([, value]) => value))}`.replace(/^\?$/, ''),
});
