import { z } from 'zod';
import { operatorCaller, readTotals } from '../../ledger/index.ts';
import { wire } from '../../platform/api/fields.ts';
import { type Api, needsRequestId, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { approvalSchema, propose } from '../operators/index.ts';
import { allSettings, changeSetting, checkedSetting, settingChange, settingValue } from './change-setting.ts';
import { minimumAppVersion } from './settings.ts';

const settingsSchema = z.object({
  items: z.array(
    z.object({
      key: z.string(),
      label: wire.text,
      kind: z.string(),
      choices: z.array(z.string()).optional(),
      value: settingValue,
      money: z.boolean(),
    }),
  ),
  checklist: z.array(z.object({ text: wire.text, done: z.boolean() })),
});

/** What must be so before real customers come. */
async function checklist(services: Services): Promise<z.infer<typeof settingsSchema>['checklist']> {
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
        text: { en: `Confirm: ${setting.label.en}`, fa: `تأیید: ${setting.label.fa}` },
        done: settings.stored(setting) !== undefined,
      })),
  ];
}

export function routes(api: Api, services: Services): void {
  const { config, settings } = services;

  api.get(
    '/config',
    route('visitor', 'What the app and console need before anything else', {
      response: { 200: z.object({ mode: z.enum(['sandbox', 'live']), minimumAppVersion: z.int() }) },
    }),
    () => ({
      mode: config.mode,
      minimumAppVersion: settings.get(minimumAppVersion),
    }),
  );

  api.get(
    '/operator/settings',
    route(['finance'], 'Every setting, and the going-live checklist', { response: { 200: settingsSchema } }),
    async () => ({
      items: allSettings(services).map((setting) => ({
        ...setting,
        choices: setting.choices && [...setting.choices],
        value: settingValue.parse(settings.stored(setting) ?? setting.initial),
      })),
      checklist: await checklist(services),
    }),
  );

  api.put(
    '/operator/settings/:key',
    route(
      ['finance'],
      'Change a setting, or propose the change when it bears on money',
      {
        params: z.object({ key: z.string().max(100) }),
        body: z.object({ value: settingValue }),
        response: { 200: z.object({ approval: approvalSchema.nullable() }) },
      },
      needsRequestId,
    ),
    async (request) => {
      const { value } = request.body;
      const { key, label, money } = await checkedSetting(services, request.params.key, value);
      if (money)
        return { approval: await propose(services, settingChange, { key, label, value }, operatorCaller(request)) };
      await changeSetting(services, key, value, request.operator.id);
      return { approval: null };
    },
  );
}
