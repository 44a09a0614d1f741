import { z } from 'zod';
import { type Connection, callProvider } from '../call-provider.ts';
import type { SmsSender } from './index.ts';

export function smsIr(options: Connection & { apiKey: string; codeTemplateId: number; line: number }): SmsSender {
  async function send(method: string, json: object): Promise<void> {
    const { status } = await callProvider('SMS.ir', options, `/v1/send/${method}`, z.object({ status: z.number() }), {
      json,
      headers: { 'x-api-key': options.apiKey },
    });
    if (status !== 1) throw new Error(`SMS.ir refused the message with status ${status}`);
  }
  return {
    sendCode: (mobile, value) =>
      send('verify', { mobile, templateId: options.codeTemplateId, parameters: [{ name: 'Code', value }] }),
    sendAlert: (mobile, messageText) => send('bulk', { lineNumber: options.line, messageText, mobiles: [mobile] }),
  };
}
