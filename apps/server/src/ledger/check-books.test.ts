import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { order } from '../../test/api.ts';
import { useServer } from '../../test/use-server.ts';

const server = useServer();
const ENTRY = '00000000-0000-7000-8000-000000000001';
let trader;

beforeAll(async () => {
  await server.price();
  trader = await server.trader({ rial: '100000000' });
  await trader.post('/orders', order('buy', { grams: '1' }));
  await server.visitor.post('/sandbox/vault', { metal: 'gold', freeGrams: '1' });
});

// Each damage is done with 1, and undone with -1.
const post = (account, asset) => (sign) =>
  `insert into postings (entry_id, at, amount, line, kind, account, asset)
   select '${ENTRY}', now(), ${7 * sign}, count(*), 'deposit', '${account}', '${asset}' from postings where entry_id = '${ENTRY}'`;
const addToTotal = (account, asset, amount) => (sign) =>
  `update account_totals set balance = balance + ${amount * sign} where account = '${account}' and asset = '${asset}'`;
const addTo = (table, column, amount) => (sign) =>
  `update ${table} set ${column} = ${column} + ${amount * sign} where user_id = '${trader.id}'`;

async function findings(language) {
  const operator = await server.operator();
  const { body } = await operator.send('GET', '/operator/books/check', undefined, { 'accept-language': language });
  expect(body.ok).toBe(false);
  return body.problems.map((problem) => problem.replace(/[\da-f-]{36}/, '#').replace(/[\u2066\u2069]/g, ''));
}

test.each([
  {
    name: 'a stray posting',
    damage: post('gateway', 'rial'),
    en: [
      'Entry # is out by 7 rial',
      'The total of gateway differs from its rial postings by 7',
      'Settled deposits differ from what was credited by 7 rials',
    ],
    fa: [
      'سند # تراز نیست و ۷ ریال اختلاف دارد',
      'جمع حساب «طلب از درگاه‌های پرداخت» با اسناد آن ۷ ریال مغایرت دارد',
      'جمع واریزهای موفق با مبلغ افزوده‌شده به کیف پول‌ها ۷ ریال مغایرت دارد',
    ],
  },
  {
    name: 'a posting to no known account',
    damage: post('loot', 'tin'),
    en: ['Entry # is out by 7 tin', 'The total of loot differs from its tin postings by 7'],
    fa: ['سند # تراز نیست و ۰٫۰۰۷ گرم tin اختلاف دارد', 'جمع حساب «loot» با اسناد آن ۰٫۰۰۷ گرم tin مغایرت دارد'],
  },
  {
    name: 'a changed debt',
    damage: addTo('wallets', 'debt', 5_000),
    en: [
      'The debt of customer # differs from its rial postings by 5000',
      'The debt of customer # differs from their instalments by -5000 rials',
    ],
    fa: [
      'ماندهٔ مشتری # در حساب «بدهی اقساطی مشتریان» با اسناد آن ۵٬۰۰۰ ریال مغایرت دارد',
      'بدهی مشتری # با اقساط او −۵٬۰۰۰ ریال مغایرت دارد',
    ],
  },
  {
    name: 'a changed lock',
    damage: addTo('wallets', 'locked', 3),
    en: ['The rial lock of customer # differs from what is open by -3'],
    fa: ['موجودی مسدود مشتری # با درخواست‌های باز او −۳ ریال مغایرت دارد'],
  },
  {
    name: 'a cost without metal',
    damage: addTo('holdings', 'cost_rial', 1),
    en: ['The empty silver holding of customer # has a cost'],
    fa: ['مشتری # نقره ندارد، اما برای آن بهای تمام‌شده ثبت شده است'],
  },
  {
    name: 'a changed order',
    damage: addTo('orders', 'filled_milligrams', -250),
    en: ['Order # differs from its trades by -250 mg'],
    fa: ['سفارش # با معامله‌های آن −۰٫۲۵ گرم مغایرت دارد'],
  },
  {
    name: 'metal missing from the vault',
    damage: addToTotal('vault', 'gold', 1_500),
    en: [
      'The total of vault differs from its gold postings by -1500',
      '500 mg more gold is owed than is held',
      "The vault's gold movements differ from its account by 1500 mg",
    ],
    fa: [
      'جمع حساب «موجودی خزانه» با اسناد آن −۱٫۵ گرم طلا مغایرت دارد',
      'تعهد به مشتریان ۰٫۵ گرم طلا بیشتر از موجودی خزانه است',
      'گردش خزانه با حساب آن ۱٫۵ گرم طلا مغایرت دارد',
    ],
  },
  {
    name: 'a changed total of undelivered metal',
    damage: addToTotal('undelivered', 'silver', -2_000),
    en: [
      'The total of undelivered differs from its silver postings by 2000',
      'Unshipped orders differ from undelivered silver by 2000 mg',
    ],
    fa: [
      'جمع حساب «فلز سفارش‌های ارسال‌نشده» با اسناد آن ۲ گرم نقره مغایرت دارد',
      'جمع سفارش‌های ارسال‌نشدهٔ فروشگاه با حساب آن‌ها ۲ گرم نقره مغایرت دارد',
    ],
  },
  {
    name: 'a changed Paya total',
    damage: addToTotal('paya', 'rial', -9),
    en: [
      'The total of paya differs from its rial postings by 9',
      'Withdrawals at the bank differ from the Paya account by 9 rials',
    ],
    fa: [
      'جمع حساب «برداشت‌های ارسال‌شده به پایا» با اسناد آن ۹ ریال مغایرت دارد',
      'جمع برداشت‌های ارسال‌شده به بانک با حساب پایا ۹ ریال مغایرت دارد',
    ],
  },
])("the books check reports $name in the reader's language", async ({ damage, en, fa }) => {
  await sql.raw(damage(1)).execute(server.services.db);
  const found = { en: await findings('en'), fa: await findings('fa') };
  await sql.raw(damage(-1)).execute(server.services.db);
  expect(found).toEqual({ en, fa });
});
