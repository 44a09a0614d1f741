import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { address, form, order, sampleBar } from './api.ts';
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
  [/ \/operator\/customers\/\{id\}\/freeze/, 'compliance support'],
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
  const { paths } = await server.visitor.get('/openapi.json');
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      operation,
      name: `${method.toUpperCase()} ${path}`,
    })),
  );
  await server.price();
  const owner = await server.trader({ rial: '900000000', gold: '10' });
  const card = { cardId: owner.cardId, amountRial: '500000' };
  const make = async (path, body) => [path, (await owner.post(path, body)).id];
  const first = async (path) => [path, (await owner.get(path)).items[0].id];
  owned = [
    ['/cards', owner.cardId],
    await make('/orders', order('sell', { grams: '1', limitPrice: 99_000_000 })),
    await make('/deposits', card),
    await make('/withdrawals', card),
    await make('/transfers', { metal: 'gold', grams: '1', recipientCode: 'A' }),
    await make('/facilities', { metal: 'gold', principalRial: '6000000', termMonths: 3 }),
    await make('/deliveries', { metal: 'gold', grams: '1', address }),
    await make('/store-orders', {
      items: [{ productId: (await sampleBar(server)).id, qty: 1 }],
      payWith: 'wallet',
      address,
    }),
    await make('/plans', { metal: 'gold', amountRial: '1000000', every: 'week' }),
    await make('/alerts', { metal: 'gold', price: 1 }),
    await make('/consultations', { slotAt: (await server.visitor.get('/consultations/slots')).items[0] }),
    ...(await Promise.all(['/transactions', '/addresses', '/me/devices'].map(first))),
  ];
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

const nasty = [
  '',
  ' ',
  '\0',
  '\ud800',
  '-1',
  '0',
  '۱',
  '1e999',
  '9'.repeat(40),
  "'",
  '%',
  '__proto__',
  '2027-02-30',
  '0001-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '24:00',
  'x'.repeat(3_000),
  -1,
  0,
  1.5,
  2 ** 53,
  null,
  true,
  [],
  {},
];

/** Mostly of the right shape, so that requests get past the first check, with hostile values mixed in. */
function valuesFor(schema = {}, name = '') {
  const { properties, items, enum: choices, type, format, const: constant } = schema;
  const variants = schema.oneOf ?? schema.anyOf;
  const texts =
    /id$/i.test(name) || format === 'uuid'
      ? [randomUUID(), ...owned.map(([, id]) => id)]
      : /date|day|from|^to$/i.test(name)
        ? ['2027-01-06']
        : /At$/.test(name)
          ? ['2027-01-06T00:00:00Z']
          : [address[name] ?? '1', address[name] ?? '500000'];
  let right = fc.constantFrom(
    ...(choices ?? (constant ? [constant] : { integer: [1, 9_000_000], boolean: [true, false] }[type]) ?? texts),
  );
  if (variants) right = fc.oneof(...variants.map((variant) => valuesFor(variant, name)));
  if (items) right = fc.array(valuesFor(items), { maxLength: 2 });
  if (properties)
    right = fc.record(
      Object.fromEntries(Object.entries(properties).map(([key, value]) => [key, valuesFor(value, key)])),
      { requiredKeys: schema.required ?? [] },
    );
  return fc.oneof({ arbitrary: right, weight: 3 }, fc.constantFrom(...nasty));
}

test('no malformed request to any route gives a 500', async () => {
  const asText = (value) => String(typeof value === 'object' ? JSON.stringify(value) : value).toWellFormed();
  const faults = [];
  for (const { name, method, path, operation } of routes.filter(
    (route) => !/sandbox\/clock|sign-out/.test(route.path),
  )) {
    const caller = path.startsWith('/operator')
      ? await server.operator()
      : await server.trader({ rial: '900000000', gold: '10' });
    const parameters = (place) =>
      fc.record(
        Object.fromEntries(
          (operation.parameters ?? [])
            .filter((parameter) => parameter.in === place)
            .map((parameter) => [parameter.name, valuesFor(parameter.schema, parameter.name)]),
        ),
        place === 'query' ? { requiredKeys: [] } : {},
      );
    const [type, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    for (const [inPath, query, value] of await fc.sample(
      fc.tuple(parameters('path'), parameters('query'), valuesFor(content?.schema)),
      { seed: 7, numRuns: 25 },
    )) {
      const url = `${path.replace(/\{(\w+)\}/g, (_match, key) => encodeURIComponent(asText(inPath[key])))}?${new URLSearchParams(Object.entries(query).map(([key, item]) => [key, asText(item)]))}`;
      const body =
        type === 'multipart/form-data' && value?.constructor === Object
          ? form({
              ...Object.fromEntries(Object.entries(value).map(([key, item]) => [key, asText(item)])),
              file: Buffer.from(asText(value.file)),
            })
          : content && value;
      const { status } = await caller.send(method, url, body);
      if (status >= 500) faults.push(`${name} ${url.slice(0, 100)} ${JSON.stringify(value).slice(0, 200)}`);
    }
  }
  expect(faults).toEqual([]);
});
