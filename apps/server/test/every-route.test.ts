import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { customerWithEverything, readRoutes } from './routes.ts';
import { useServer } from './use-server.ts';

const server = useServer();
const everyRole = 'finance compliance fulfilment support';

/** Who may call what, written apart from the routes. The first pattern that matches decides, and admins pass wherever any operator does. */
const policy = [
  [
    /^GET \/(health|config|prices|products|articles|trading\/rules|vault\/fineness|consultations\/slots)\b|^GET \/(reserves|support)$/,
    'visitor',
  ],
  [/^POST \/(auth\/(otp|verify|refresh)|operator\/auth\/)|\/deposits\/\{id\}\/(pay|callback)$| \/sandbox\//, 'visitor'],
  [/^POST \/feed\/prices$/, 'key'],
  [/ \/operator\/operators/, 'admin'],
  [/ \/operator\/customers\/\{id\}\/adjust/, 'finance'],
  [/ \/operator\/customers\/\{id\}\/(freeze|sign-out)/, 'compliance support'],
  [/^GET \/operator\/approvals/, 'finance compliance fulfilment'],
  [/ \/operator\/(me|sign-out|attention|customers|transactions|orders|approvals)\b/, everyRole],
  [/ \/operator\/(kyc|cards)\b/, 'compliance'],
  [/ \/operator\/audit$/, 'finance compliance'],
  [/ \/operator\/vault\b/, 'finance fulfilment'],
  [
    / \/operator\/(prices|halts|deposits|withdrawals|paya|holidays|transfers|facilities|books|today|settings)\b/,
    'finance',
  ],
  [/ \/operator\/(products|store-orders|deliveries)\b/, 'fulfilment'],
  [/ \/operator\/(chat|replies|articles|slots)\b/, 'support'],
  [
    / \/(me|auth|kyc|recovery|orders|requests|portfolio|transactions|cards|deposits|withdrawals|transfers|facilities|addresses|store-orders|deliveries|support|consultations|plans|alerts|statement|reserves|notices)\b/,
    'customer',
  ],
];

let routes;
let owned;

beforeAll(async () => {
  routes = await readRoutes(server);
  ({ owned } = await customerWithEverything(server));
});

test('every route admits exactly those whom the policy names', async () => {
  const people = async () => ({
    visitor: server.visitor,
    customer: await server.trader(),
    ...Object.fromEntries(
      await Promise.all(`admin ${everyRole}`.split(' ').map(async (role) => [role, await server.operator(role)])),
    ),
  });
  const shared = await people();
  for (const { name, method, path } of routes) {
    const allowed = policy.find(([pattern]) => pattern.test(name))?.[1];
    expect(allowed, `The policy does not know ${name}`).toBeDefined();
    if (path.startsWith('/sandbox/')) continue;
    const admitted = [];
    for (const [who, caller] of Object.entries(/sign-out|freeze/.test(path) ? await people() : shared)) {
      const { status } = await caller.send(method, path.replace(/\{\w+\}/g, randomUUID()));
      if (status !== 401 && status !== 403) admitted.push(who);
    }
    const expected = { visitor: Object.keys(shared), key: [], customer: ['customer'], admin: ['admin'] }[allowed] ?? [
      'admin',
      ...allowed.split(' '),
    ];
    expect([name, admitted]).toEqual([name, expected]);
  }
});

test("another customer's object is not found, on every route that takes one", async () => {
  const stranger = await server.trader();
  for (const { name, method, path, operation } of routes.filter(
    (route) => route.operation['x-access'] === 'customer' && /(?<!^\/requests)\/\{id\}/.test(route.path),
  )) {
    const id = owned.find(([prefix]) => path.startsWith(`${prefix}/`))?.[1];
    expect(id, `No sample object for ${name}`).toBeDefined();
    const { status } = await stranger.send(
      method,
      path.replace('{id}', id).replace('{action}', 'cancel'),
      operation.requestBody && { all: true },
    );
    expect([name, status]).toEqual([name, 404]);
  }
});
