import { z } from 'zod';
import { parseOrRefuse } from '../../platform/api/validate.ts';
import { audited } from '../../platform/audited.ts';
import { notFound, refuse } from '../../platform/refusal.ts';
import type { Setting } from '../../platform/settings.ts';
import { defineApproval, type Services } from '../feature.ts';

export const settingValue = z.union([z.string().max(2_000), z.number(), z.boolean()]);

export function allSettings({ features }: Services): Setting[] {
  return features.flatMap(({ settings }) => settings ?? []);
}

/** The setting, once it is clear that it can take this value now. */
export async function checkedSetting(services: Services, key: string, value: unknown): Promise<Setting> {
  const setting = allSettings(services).find((candidate) => candidate.key === key);
  if (!setting) throw notFound();
  parseOrRefuse(z.object({ value: setting.schema }), { value });
  const reason =
    value === (services.settings.stored(setting) ?? setting.initial) ? undefined : await setting.fixed?.(services.db);
  if (reason) throw refuse(422, 'setting_fixed', reason);
  return setting;
}

/** The audit log, by the setting's key, is its history. */
export async function changeSetting(
  services: Services,
  key: string,
  value: unknown,
  operatorId: string,
): Promise<void> {
  const setting = await checkedSetting(services, key, value);
  await audited(services, { id: operatorId }, 'settings.change', async (trx) => {
    const before = services.settings.stored(setting) ?? setting.initial;
    await services.settings.set(trx, setting, value);
    return { subjectId: key, before, after: value };
  });
  await services.settings.refresh();
}

export const settingChange = defineApproval({
  kind: 'settings.change',
  roles: ['finance'],
  input: z.object({ key: z.string(), label: z.object({ fa: z.string(), en: z.string() }), value: settingValue }),
  describe: ({ label, value }) => ({ en: `Set "${label.en}" to ${value}`, fa: `تغییر «${label.fa}» به ${value}` }),
  apply: (services, { key, value }, { actorId }) => changeSetting(services, key, value, actorId),
});
