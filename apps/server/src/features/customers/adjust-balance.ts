import { formatGrams, formatRial, type Language, metalName } from '@goldsilver/domain/format';
import { worth } from '@goldsilver/domain/money';
import { z } from 'zod';
import { defineCommand, line } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { defineApproval } from '../feature.ts';
import { loadMarket, type Market } from '../prices/index.ts';

const common = { direction: z.enum(['credit', 'debit']), reason: field.text(500) };
export const adjustmentRequest = z.discriminatedUnion('asset', [
  z.object({ ...common, asset: z.literal('rial'), amount: field.rial }),
  z.object({ ...common, asset: field.metal, amount: field.grams }),
]);
const proposal = z.object({ userId: field.id, phone: z.string(), adjustment: adjustmentRequest });
type Adjustment = z.output<typeof adjustmentRequest>;

function amountOf({ asset, amount, direction }: Adjustment, language: Language): string {
  return `${direction === 'credit' ? '+' : '−'}${asset === 'rial' ? formatRial(amount, language) : `${formatGrams(amount, language)} ${metalName(asset, language)}`}`;
}

/** A mistake is corrected by a new entry, never by changing an old one. Credited metal is backed like any other. */
const adjustBalance = defineCommand<z.output<typeof proposal>, Market, null>({
  name: 'customers.adjust',
  guard: 'spend',
  customers: ({ userId }) => [userId],
  load: loadMarket,
  decide({ userId, adjustment }, { loaded: market, changes }) {
    const { asset, amount, direction, reason } = adjustment;
    const short =
      direction === 'debit'
        ? changes.shortOf(userId, asset, amount)
        : asset === 'rial'
          ? undefined
          : changes.vaultShortOf(asset, amount);
    if (short) return short;
    const [signed, before] = [direction === 'credit' ? amount : -amount, changes.balances(userId)[asset].balance];
    const lines =
      asset === 'rial'
        ? [line.wallet(userId, signed), line.dealer('adjustments', 'rial', -signed)]
        : [
            line.holding(userId, asset, signed, { costRial: worth(amount, market[asset]?.sell ?? 0n) }),
            line.dealer('free_metal', asset, -signed),
          ];
    changes.post('adjustment', lines);
    changes.record({
      id: changes.newId(),
      user_id: userId,
      type: 'adjustment',
      status: 'settled',
      ...(asset === 'rial' ? { amount_rial: signed } : { metal: asset, milligrams: signed }),
    });
    const body = { en: `${amountOf(adjustment, 'en')}: ${reason}`, fa: `${amountOf(adjustment, 'fa')}: ${reason}` };
    changes.notify({
      userId,
      kind: 'customers',
      title: { en: 'Your balance was corrected', fa: 'موجودی شما اصلاح شد' },
      body,
      link: '/history',
      sms: true,
    });
    changes.audit = { before: { [asset]: before }, after: { [asset]: before + signed, reason } };
    return null;
  },
});

export const balanceAdjustment = defineApproval({
  kind: 'customers.adjust',
  roles: ['finance'],
  input: proposal,
  describe: ({ phone, adjustment }) => ({
    en: `Adjust ${phone} by ${amountOf(adjustment, 'en')}: ${adjustment.reason}`,
    fa: `اصلاح حساب ${phone} به مقدار ${amountOf(adjustment, 'fa')}: ${adjustment.reason}`,
  }),
  apply: ({ runner }, input, caller) => runner.run(adjustBalance, input, caller),
});
