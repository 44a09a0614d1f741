import type { Text } from '@goldsilver/domain/format';

/** Why a provider gave nothing usable, in words that an operator can be shown. The log takes the English. */
export class ProviderFault extends Error {
  readonly text: Text;

  constructor(text: Text) {
    super(text.en);
    this.text = text;
  }
}
