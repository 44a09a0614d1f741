import type { Text } from '@goldsilver/domain/format';

export const gatewayNames: Record<string, Text> = {
  zarinpal: { en: 'ZarinPal', fa: 'درگاه زرین‌پال' },
  sep: { en: 'Saman (SEP)', fa: 'درگاه سامان (سپ)' },
  zibal: { en: 'Zibal', fa: 'درگاه زیبال' },
  local: { en: 'Sandbox gateway', fa: 'درگاه آزمایشی' },
};
