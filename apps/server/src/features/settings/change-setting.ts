import { formatNumber, type Text } from '@goldsilver/domain/format';
import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import { parseOrRefuse } from '../../platform/api/validate.ts';
import { audited } from '../../platform/audited.ts';
import { invalidRequest, notFound, refuse } from '../../platform/refusal.ts';
import type { Setting } from '../../platform/settings.ts';
import { defineApproval, type Services } from '../feature.ts';
import { spellSetting } from './spell-setting.ts';

export const settingValue = z.union([z.string().max(2_000), z.number(), z.boolean()]);

export function allSettings({ features }: Services): Setting[] {
  return features.flatMap(({ settings }) => settings ?? []);
}

export function findSetting(services: Services, key: string): Setting | undefined {
  return allSettings(services).find((setting) => setting.key === key);
}

/** The value in force, as it was typed. */
export function typedValue({ settings }: Services, setting: Setting): z.infer<typeof settingValue> {
  return settingValue.parse(settings.stored(setting) ?? setting.initial);
}

function rangeOf({ minValue, maxValue }: z.ZodNumber): Text {
  const [least, most] = [minValue ?? 0, maxValue ?? 0];
  return {
    en: `Enter a whole number from ${formatNumber(least, 'en')} to ${formatNumber(most, 'en')}.`,
    fa: `عددی صحیح از ${formatNumber(least, 'fa')} تا ${formatNumber(most, 'fa')} وارد کنید.`,
  };
}

/** The setting, once it is clear that it can take this value now. */
export async function checkedSetting(services: Services, key: string, value: unknown): Promise<Setting> {
  const setting = findSetting(services, key);
  if (!setting) throw notFound();
  if (setting.schema instanceof z.ZodNumber && !setting.schema.safeParse(value).success)
    throw invalidRequest('value', rangeOf(setting.schema));
  parseOrRefuse(z.object({ value: setting.schema }), { value }, { value: setting.label.fa });
  const reason = value === typedValue(services, setting) ? undefined : await setting.fixed?.(services.db);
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
    const before = typedValue(services, setting);
    await services.settings.set(trx, setting, value);
    return { subjectId: key, before, after: value };
  });
  await services.settings.refresh();
}

/** What the second operator reads: the value in force and the one proposed. */
export function summariseChange(services: Services, setting: Setting, value: unknown): Text {
  const [from, to] = [spellSetting(setting, typedValue(services, setting)), spellSetting(setting, value)];
  return {
    en: `Change "${setting.label.en}" from ${from.en} to ${to.en}`,
    fa: `تغییر «${setting.label.fa}» از ${from.fa} به ${to.fa}`,
  };
}

export const settingChange = defineApproval({
  kind: 'settings.change',
  roles: ['finance'],
  input: z.object({ key: z.string(), label: wire.text, value: settingValue }),
  describe: ({ label }) => label,
  apply: (services, { key, value }, { actorId }) => changeSetting(services, key, value, actorId),
});
