import { z } from 'zod';
import { type Connection, callProvider } from '../call-provider.ts';
import type { SmsSender } from './index.ts';

const answer = z.object({ return: z.object({ status: z.number() }) });

export function kavenegar(options: Connection & { apiKey: string; codeTemplate: string; line?: string }): SmsSender {
  async function send(method: string, form: Record<string, string>): Promise<void> {
    const { status } = (
      await callProvider('Kavenegar', options, `/v1/${options.apiKey}/${method}.json`, answer, { form })
    ).return;
    if (status !== 200) throw new Error(`Kavenegar refused the message with status ${status}`);
  }
  return {
    sendCode: (receptor, token) => send('verify/lookup', { receptor, token, template: options.codeTemplate }),
    sendAlert: (receptor, message) =>
      send('sms/send', { receptor, message, ...(options.line && { sender: options.line }) }),
  };
}
