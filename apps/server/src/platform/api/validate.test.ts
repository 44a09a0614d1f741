import { expect, test } from 'vitest';
import { address, form, order, sampleBar } from '../../../test/api.ts';
import { readRoutes } from '../../../test/routes.ts';
import { useServer } from '../../../test/use-server.ts';
import { fieldNames } from './field-names.ts';

const server = useServer();
const persian = { 'accept-language': 'fa' };

function fieldsOf({ properties = {}, items, oneOf = [], anyOf = [] }) {
  const inner = [...Object.values(properties), ...oneOf, ...anyOf, ...(items ? [items] : [])];
  return [...Object.keys(properties), ...inner.flatMap(fieldsOf)];
}

async function faultOf(caller, method, path, body) {
  const { code, field, detail } = (await caller.send(method, path, body, persian)).body;
  expect(code).toBe('invalid_request');
  return [field, detail];
}

test('every field of every request has a Persian name, and no name is left over', async () => {
  const fields = (await readRoutes(server)).flatMap(({ operation: { parameters = [], requestBody } }) => [
    // Headers are refused in sentences of their own.
    ...parameters.filter((parameter) => parameter.in !== 'header').map(({ name }) => name),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) => fieldsOf(schema)),
  ]);
  expect(Object.keys(fieldNames).sort()).toEqual([...new Set(fields)].sort());
  expect(Object.values(fieldNames).filter((name) => /\w/.test(name))).toEqual([]);
});

test.each([
  [{ metal: undefined }, 'metal', '«فلز» را انتخاب کنید.'],
  [{ metal: 'tin' }, 'metal', '«فلز» باید یکی از گزینه‌های مجاز باشد.'],
  [{ price: undefined }, 'price', '«قیمت» را وارد کنید.'],
  [{ price: 'x' }, 'price', '«قیمت» باید عدد باشد.'],
  [{ price: 1.5 }, 'price', '«قیمت» باید عدد صحیح باشد.'],
  [{ price: 0 }, 'price', '«قیمت» باید بیشتر از صفر باشد.'],
  [{ price: 1e12 }, 'price', '«قیمت» نباید بیشتر از ۱۰۰٬۰۰۰٬۰۰۰٬۰۰۰ باشد.'],
])('an alert with %o is refused in Persian', async (change, field, detail) => {
  const alert = { metal: 'gold', price: 1, ...change };
  expect(await faultOf(await server.trader(), 'POST', '/alerts', alert)).toEqual([field, detail]);
});

test('a field inside another is called by its own name, and `field` keeps its whole path', async () => {
  const [trader, bar] = [await server.trader(), await sampleBar(server)];
  const good = { items: [{ productId: bar.id, qty: 1 }], payWith: 'wallet', address };
  const changes = [
    { items: [] },
    { items: [{ productId: bar.id, qty: 0 }] },
    { items: [{ productId: 'x', qty: 1 }] },
    { address: { ...address, city: ' ' } },
    { address: { ...address, line: 'ب'.repeat(301) } },
  ];
  const faults = [];
  for (const change of changes) faults.push(await faultOf(trader, 'POST', '/store-orders', { ...good, ...change }));
  expect(faults).toEqual([
    ['items', '«سبد خرید» نباید خالی باشد.'],
    ['items.0.qty', '«تعداد» نباید کمتر از ۱ باشد.'],
    ['items.0.productId', '«کالا» معتبر نیست.'],
    ['address.city', '«شهر» نباید خالی باشد.'],
    ['address.line', '«نشانی» نباید بیشتر از ۳۰۰ نویسه داشته باشد.'],
  ]);
  expect(await faultOf(trader, 'POST', '/store-orders', [])).toEqual(['body', 'اطلاعات درخواست ناقص یا نادرست است.']);
});

test("the field that decides a request's shape is a choice too", async () => {
  const [operator, { id }] = [await server.operator(), await server.trader()];
  const adjust = (body) => faultOf(operator, 'POST', `/operator/customers/${id}/adjust`, body);
  expect([await adjust({}), await adjust({ asset: 'tin' })]).toEqual([
    ['asset', '«دارایی» را انتخاب کنید.'],
    ['asset', '«دارایی» باید یکی از گزینه‌های مجاز باشد.'],
  ]);
});

test('a setting is called by its label', async () => {
  const fault = await faultOf(await server.operator(), 'PUT', '/operator/settings/support.phone', { value: 'x' });
  expect(fault).toEqual(['value', '«شمارهٔ تلفن پشتیبانی» معتبر نیست.']);
});

test("a file that cannot be read is refused without its parser's English", async () => {
  const file = form({ file: Buffer.from('date,title\n2030-01-01,"open') });
  expect(await faultOf(await server.operator(), 'POST', '/operator/holidays/import', file)).toEqual([
    'file',
    'فایل خوانده نشد. آن را دوباره با قالب CSV UTF-8 یا xlsx ذخیره کنید.',
  ]);
});

test('in English a field is called as the request spells it', async () => {
  const { detail } = await (await server.trader()).refused('/orders', order('buy', { grams: '1', limitPrice: 0 }));
  expect(detail).toMatch(/^limitPrice: Too small/);
});
