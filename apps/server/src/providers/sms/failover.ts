import type { SmsSender } from './index.ts';

/** Tries each sender in turn. After a time-out a message may arrive twice, which is better than never. */
export function withFailover(senders: SmsSender[], onFailure: (error: unknown) => void): SmsSender {
  async function firstThatWorks(send: (sender: SmsSender) => Promise<void>): Promise<void> {
    for (const sender of senders) {
      try {
        return await send(sender);
      } catch (error) {
        onFailure(error);
      }
    }
    throw new Error('No SMS provider accepted the message');
  }
  return {
    sendCode: (phone, code) => firstThatWorks((sender) => sender.sendCode(phone, code)),
    sendAlert: (phone, text) => firstThatWorks((sender) => sender.sendAlert(phone, text)),
  };
}
