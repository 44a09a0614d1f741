/** Both calls throw when the message was not accepted. */
export interface SmsSender {
  sendCode(phone: string, code: string): Promise<void>;
  sendAlert(phone: string, text: string): Promise<void>;
}
