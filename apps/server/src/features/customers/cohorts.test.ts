import { tehranDay } from '@goldsilver/domain/calendar';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { identityForm, newPhone, signIn } from '../../../test/people.ts';
import { useServer } from '../../../test/use-server.ts';
import { newId } from '../../platform/ids.ts';
import { nameKeys } from '../identity/index.ts';

const server = useServer();

/** Sample customers, oldest first. Each family joined in a rush of its own, and one in a hundred was rejected. */
const crowdAfter = (start) =>
  Array.from({ length: 16_000 }, (_, place) => new Date(start.getTime() + (1 + place) * 600_000)).map(
    (joined, place) => ({
      joined,
      id: newId(joined),
      phone: `0935${String(place).padStart(7, '0')}`,
      name: `sample${(place * 7) % 997} family${Math.floor(place / 150)}`,
      state: place % 100 === 0 ? 'rejected' : 'verified',
    }),
  );

async function addCustomers(people) {
  const rows = JSON.stringify(people.map((person) => ({ ...person, keys: nameKeys(person.name) })));
  await sql`with people as (select * from json_to_recordset(${rows}) row (id uuid, phone text, name text, keys text[], state text)),
    wallet as (insert into wallets (user_id) select id from people),
    held as (insert into holdings (user_id, metal) select id, unnest(array['gold', 'silver']) from people)
    insert into users (id, phone, full_name, name_keys, kyc_state, created_at) select *, now() from people`.execute(
    server.services.db,
  );
}

async function everyMatch(operator, query, cursor = undefined) {
  const search = new URLSearchParams({ ...query, limit: '200', ...(cursor && { cursor }) });
  const { items, nextCursor } = await operator.get(`/operator/customers?${search}`);
  return [...items.map(({ id }) => id), ...(nextCursor ? await everyMatch(operator, query, nextCursor) : [])];
}

const cohortSizes = async () =>
  (await sql`select count(*)::int from users group by cohort order by cohort`.execute(server.services.db)).rows.map(
    ({ count }) => count,
  );

test('a search gives each match once, newest first, across cohorts and pages', async () => {
  const earlyPhone = newPhone();
  const early = await signIn(server, earlyPhone);
  const crowd = crowdAfter(await server.now());
  // One of the second cohort has not committed yet when the job first runs.
  await addCustomers(crowd.slice(0, 10_500).toSpliced(9_990, 1));
  await server.passSeconds(3_600);
  expect(await cohortSizes()).toEqual([5_000, expect.any(Number)]);
  await addCustomers([crowd[9_990], ...crowd.slice(10_500)]);
  await server.passSeconds(3_600);
  expect(await cohortSizes()).toEqual([5_000, 5_000, expect.any(Number)]);

  const operator = await server.operator();
  const from = tehranDay(crowd[5_500].joined);
  const filters = [
    [{}, () => true],
    [{ kycState: 'verified' }, ({ state }) => state === 'verified'],
    [{ kycState: 'rejected' }, ({ state }) => state === 'rejected'],
    [{ from }, ({ joined }) => tehranDay(joined) >= from],
  ];
  async function agrees(q, [query, keeps]) {
    const wanted = crowd
      .filter(({ phone, name }) => [phone, ...name.split(' ')].some((word) => word.startsWith(q)))
      .filter(keeps);
    expect(await everyMatch(operator, { q, ...query }), q).toEqual(wanted.map(({ id }) => id).reverse());
  }
  for (const q of ['family3', 'family6', 'family10', '093500049', '093500099'])
    for (const filter of filters) await agrees(q, filter);
  const typed = fc
    .tuple(fc.constantFrom(...crowd), fc.nat(2), fc.nat(2))
    .map(([{ phone, name }, word, extra]) => [phone, ...name.split(' ')][word].slice(0, (word ? 7 : 9) + extra));
  await fc.assert(fc.asyncProperty(typed, fc.constantFrom(...filters), agrees), { seed: 1, numRuns: 15 });

  // A name that is given after the cohort has closed.
  const customer = await signIn(server, earlyPhone, early.deviceKey);
  await customer.post('/kyc', await identityForm({ fullName: "Late O'Sample%s\\" }));
  expect(await everyMatch(operator, { q: "o'sample%s\\ late" })).toEqual([early.user.id]);
});
