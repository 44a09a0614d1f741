import { z } from 'zod';
import { type Environment, readEnvironment } from '../platform/config.ts';
import type { Log } from '../platform/log.ts';
import { sep } from '../providers/gateway/sep.ts';
import { zarinpal } from '../providers/gateway/zarinpal.ts';
import { zibal } from '../providers/gateway/zibal.ts';
import type { Providers } from '../providers/index.ts';
import { jibit } from '../providers/inquiry/jibit.ts';
import { operatorRunInquiry } from '../providers/inquiry/operator-run.ts';
import { brsapi } from '../providers/price-feed/brsapi.ts';
import { navasan } from '../providers/price-feed/navasan.ts';
import { withFailover } from '../providers/sms/failover.ts';
import { kavenegar } from '../providers/sms/kavenegar.ts';
import { smsIr } from '../providers/sms/sms-ir.ts';
import { operatorRunTransfers } from '../providers/transfer/operator-run.ts';

const text = z.string({ error: 'is not set' });
const number = z.coerce.number({ error: 'must be a number' }).int();
const url = (address: string): z.ZodDefault<z.ZodURL> => z.url().default(address);

/** A provider is in use when any variable with its prefix is set, and then it needs them all. */
function configured<Shape extends z.ZodRawShape, Provider>(
  env: Environment,
  prefix: string,
  shape: Shape,
  create: (values: z.output<z.ZodObject<Shape>>) => Provider,
): Provider[] {
  const isSet = Object.keys(env).some((name) => name.startsWith(prefix) && env[name]);
  return isSet ? [create(readEnvironment(z.object(shape), env))] : [];
}

/** Real providers from their credentials. `missing` names what a live server cannot run without. */
export function liveProviders(env: Environment, log: Log): { providers: Providers; missing: string[] } {
  const onFailure = (err: unknown): void => log.warn({ err }, 'provider failed');
  const senders = [
    ...configured(
      env,
      'KAVENEGAR_',
      {
        KAVENEGAR_API_KEY: text,
        KAVENEGAR_CODE_TEMPLATE: text,
        KAVENEGAR_LINE: text.optional(),
        KAVENEGAR_URL: url('https://api.kavenegar.com'),
      },
      (values) =>
        kavenegar({
          url: values.KAVENEGAR_URL,
          apiKey: values.KAVENEGAR_API_KEY,
          codeTemplate: values.KAVENEGAR_CODE_TEMPLATE,
          line: values.KAVENEGAR_LINE,
        }),
    ),
    ...configured(
      env,
      'SMSIR_',
      { SMSIR_API_KEY: text, SMSIR_CODE_TEMPLATE_ID: number, SMSIR_LINE: number, SMSIR_URL: url('https://api.sms.ir') },
      (values) =>
        smsIr({
          url: values.SMSIR_URL,
          apiKey: values.SMSIR_API_KEY,
          codeTemplateId: values.SMSIR_CODE_TEMPLATE_ID,
          line: values.SMSIR_LINE,
        }),
    ),
  ];
  const gateways = [
    ...configured(
      env,
      'ZARINPAL_',
      {
        ZARINPAL_MERCHANT_ID: z.guid(),
        ZARINPAL_URL: url('https://payment.zarinpal.com').refine(
          (address) => !address.includes('sandbox.'),
          'is the test service, which takes no money',
        ),
      },
      (values) => zarinpal({ url: values.ZARINPAL_URL, merchantId: values.ZARINPAL_MERCHANT_ID }),
    ),
    ...configured(env, 'SEP_', { SEP_TERMINAL_ID: number, SEP_URL: url('https://sep.shaparak.ir') }, (values) =>
      sep({ url: values.SEP_URL, terminalId: values.SEP_TERMINAL_ID }),
    ),
    ...configured(
      env,
      'ZIBAL_',
      {
        ZIBAL_MERCHANT: text.refine((merchant) => merchant !== 'zibal', 'is the test merchant, which takes no money'),
        ZIBAL_URL: url('https://gateway.zibal.ir'),
      },
      (values) => zibal({ url: values.ZIBAL_URL, merchant: values.ZIBAL_MERCHANT }),
    ),
  ];
  const [inquiry = operatorRunInquiry] = configured(
    env,
    'JIBIT_',
    { JIBIT_API_KEY: text, JIBIT_SECRET_KEY: text, JIBIT_URL: url('https://napi.jibit.ir/ide') },
    (values) =>
      jibit({ url: values.JIBIT_URL, apiKey: values.JIBIT_API_KEY, secretKey: values.JIBIT_SECRET_KEY }, onFailure),
  );

  return {
    providers: {
      sms: withFailover(senders, onFailure),
      gateways,
      inquiry,
      transfer: operatorRunTransfers,
      ...priceSources(env),
    },
    missing: [
      ...(senders.length > 0 ? [] : ['an SMS provider (KAVENEGAR_API_KEY or SMSIR_API_KEY)']),
      ...(gateways.length > 0 ? [] : ['a payment gateway (ZARINPAL_MERCHANT_ID, SEP_TERMINAL_ID or ZIBAL_MERCHANT)']),
    ],
  };
}

/** Prices move no money by themselves, so a sandbox can follow a real feed too. */
export function priceSources(env: Environment): Pick<Providers, 'priceFeeds' | 'pricePushKey'> {
  return {
    pricePushKey: readEnvironment(z.object({ PRICE_PUSH_KEY: z.string().min(32).optional() }), env).PRICE_PUSH_KEY,
    priceFeeds: [
      ...configured(env, 'BRSAPI_', { BRSAPI_KEY: text, BRSAPI_URL: url('https://api.brsapi.ir') }, (values) =>
        brsapi({ url: values.BRSAPI_URL, apiKey: values.BRSAPI_KEY }),
      ),
      ...configured(env, 'NAVASAN_', { NAVASAN_KEY: text, NAVASAN_URL: url('https://api.navasan.tech') }, (values) =>
        navasan({ url: values.NAVASAN_URL, apiKey: values.NAVASAN_KEY }),
      ),
    ],
  };
}
