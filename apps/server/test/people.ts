import { randomInt } from 'node:crypto';
import sharp from 'sharp';
import { apiAt, form, type Sandbox } from './api.ts';

export const PIN = '471935';

export const newPhone = (): string => `0912${randomInt(1_000_000, 9_000_000)}`;

export function photo(): Promise<Buffer> {
  return sharp({ create: { width: 640, height: 400, channels: 3, background: '#b9c2ce' } })
    .withExif({ IFD0: { Copyright: 'home address' } })
    .jpeg()
    .toBuffer();
}

export async function identityForm(fields: Record<string, string | Buffer> = {}): Promise<FormData> {
  return form({
    nationalId: '7400001231',
    fullName: 'مشتري نمونه',
    birthDate: '۱۳۶۰/۰۵/۱۲',
    idCard: await photo(),
    selfie: await photo(),
    ...fields,
  });
}

/** Signs in by SMS code, from a known device when its key is given. */
export async function signIn({ visitor, url }: Sandbox, phone: string, deviceKey?: string) {
  await visitor.post('/auth/otp', { phone, deviceKey });
  const { code } = await visitor.get(`/sandbox/sms/${phone}`);
  const session = await visitor.post('/auth/verify', { phone, code, deviceKey });
  return { ...apiAt(url, session), ...session };
}
