import { z } from 'zod';
import { type Connection, callProvider } from '../call-provider.ts';
import { ProviderFault } from '../provider-fault.ts';
import type { PriceFeed } from './index.ts';
import { noPrice } from './no-price.ts';
import { sourceFigure } from './source-figure.ts';

const RIALS_IN = new Map([
  ['تومان', 10],
  ['ریال', 1],
]);

const answer = z.object({ gold: z.array(z.looseObject({ symbol: z.string() })) });
const item = z.object({ price: sourceFigure, time_unix: sourceFigure, unit: z.string() });

export function brsapi(options: Connection & { apiKey: string }): PriceFeed {
  return {
    name: 'brsapi',
    goldSymbol: 'IR_GOLD_18K',
    async read(symbol) {
      const { gold } = await callProvider(
        'BrsApi',
        options,
        `/Market/Gold_Currency.php?${new URLSearchParams({ key: options.apiKey })}`,
        answer,
      );
      const { data } = item.safeParse(gold.find((candidate) => candidate.symbol === symbol));
      if (!data) throw noPrice('BrsApi', symbol);
      const rials = RIALS_IN.get(data.unit);
      if (!rials)
        throw new ProviderFault({
          en: `BrsApi prices ${symbol} in ${data.unit}, which is neither rials nor tomans`,
          fa: `واحد قیمت سرویس‌دهنده «${data.unit}» است، نه ریال یا تومان`,
        });
      return { price: BigInt(Math.round(data.price * rials)), at: new Date(data.time_unix * 1_000) };
    },
  };
}
