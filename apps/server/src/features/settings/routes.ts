import { z } from 'zod';
import { operatorCaller } from '../../ledger/index.ts';
import { wire } from '../../platform/api/fields.ts';
import { type Api, needsRequestId, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';
import { approvalSchema, propose } from '../operators/index.ts';
import {
  allSettings,
  changeSetting,
  checkedSetting,
  settingChange,
  settingValue,
  summariseChange,
  typedValue,
} from './change-setting.ts';
import { checklist, checklistSchema } from './checklist.ts';
import { minimumAppVersion } from './settings.ts';
import { spellSetting } from './spell-setting.ts';

const settingsSchema = z.object({
  items: z.array(
    z.object({
      key: z.string(),
      label: wire.text,
      kind: z.string(),
      choices: z.array(z.object({ value: settingValue, label: wire.text })).optional(),
      value: settingValue,
      shown: wire.text,
      proposed: wire.text.nullable().meta({ description: 'The value that awaits a second operator' }),
      money: z.boolean(),
    }),
  ),
  checklist: checklistSchema,
});

export function routes(api: Api, services: Services): void {
  const { config, db, settings } = services;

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
    async () => {
      const proposals = await db
        .selectFrom('approvals')
        .select('input')
        .where('state', '=', 'pending')
        .where('kind', '=', settingChange.kind)
        .orderBy('id', 'desc')
        .execute();
      const changes = proposals.map(({ input }) => settingChange.input.parse(input));
      const items = allSettings(services).map((setting) => {
        const [value, change] = [typedValue(services, setting), changes.find(({ key }) => key === setting.key)];
        const choices = setting.kind === 'boolean' ? [true, false] : setting.choices;
        return {
          ...setting,
          value,
          shown: spellSetting(setting, value),
          proposed: change ? spellSetting(setting, change.value) : null,
          choices: choices?.map((choice) => ({ value: choice, label: spellSetting(setting, choice) })),
        };
      });
      return { items, checklist: await checklist(services) };
    },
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
      const { key } = request.params;
      const setting = await checkedSetting(services, key, value);
      if (setting.money) {
        const [change, caller] = [{ key, value, label: setting.label }, operatorCaller(request)];
        const summary = summariseChange(services, setting, value);
        return { approval: await propose(services, settingChange, change, caller, () => summary) };
      }
      await changeSetting(services, key, value, request.operator.id);
      return { approval: null };
    },
  );
}
