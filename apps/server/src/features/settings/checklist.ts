import { z } from 'zod';
import { readTotals } from '../../ledger/index.ts';
import { wire } from '../../platform/api/fields.ts';
import type { Services } from '../feature.ts';
import { allSettings } from './change-setting.ts';

export const checklistSchema = z.array(
  z.object({
    text: wire.text,
    done: z.boolean(),
    key: z.string().optional().meta({ description: 'The setting that is confirmed by saving it' }),
  }),
);

/** What must be so before real customers come. */
export async function checklist(services: Services): Promise<z.infer<typeof checklistSchema>> {
  const { db, config, settings } = services;
  const admins = await db
    .selectFrom('operators')
    .select('id')
    .where('role', '=', 'admin')
    .where('disabled_at', 'is', null)
    .where('password_hash', 'is not', null)
    .limit(2)
    .execute();
  const total = await readTotals(db);
  return [
    {
      text: {
        en: 'The server runs live, with real providers',
        fa: 'سرور در حالت واقعی و با سرویس‌های واقعی اجرا می‌شود',
      },
      done: config.mode === 'live',
    },
    { text: { en: 'Two admins can sign in', fa: 'دو مدیر امکان ورود دارند' }, done: admins.length === 2 },
    {
      text: { en: 'The vault has gold to sell', fa: 'خزانه طلای آزاد برای فروش دارد' },
      done: total('free_metal', 'gold') > 0n,
    },
    {
      text: { en: "The dealer's bank balance is recorded", fa: 'موجودی حساب بانکی ثبت شده است' },
      done: total('bank', 'rial') < 0n,
    },
    ...allSettings(services)
      .filter(({ needsConfirming }) => needsConfirming)
      .map((setting) => ({
        key: setting.key,
        text: setting.label,
        done: settings.stored(setting) !== undefined,
      })),
  ];
}
