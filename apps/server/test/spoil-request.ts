export interface Schema {
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  oneOf?: Schema[];
  anyOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

/** A field's good value, by its name. */
export type Sample = (name: string, schema: Schema) => unknown;

const wrongTypes = [undefined, null, true, [], {}, -1, 'x'];
const badNumbers = [0, 1.5, 2 ** 31, 2 ** 53 - 1, 1e308];
const badTexts = [
  ...['', '\0', '\ud800', "'\\%_&|!(:*", '__proto__', 'constructor', 'x'.repeat(3_000)],
  ...['-1', '0', '۱', '1e999', '9'.repeat(15), '9'.repeat(40)],
  ...['2027-02-30', '1850-01-01', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '24:00'],
  ...['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
];

const variantsOf = (schema: Schema): Schema[] | undefined => schema.oneOf ?? schema.anyOf;

/** A value that `schema` takes, with only the fields that it requires and those that `sample` knows by name. */
export function goodValue(schema: Schema, sample: Sample, name = ''): unknown {
  const [variant] = variantsOf(schema) ?? [];
  if (variant) return goodValue(variant, sample, name);
  if (schema.items) return [goodValue(schema.items, sample, name)];
  if (!schema.properties) return schema.const ?? schema.enum?.[0] ?? sample(name, schema);
  const wanted = Object.entries(schema.properties).filter(([key]) => key === 'grams' || schema.required?.includes(key));
  return Object.fromEntries(wanted.map(([key, field]) => [key, goodValue(field, sample, key)]));
}

/** The good value with one thing wrong, for each field at any depth and each way of being wrong. */
export function spoiltValues(schema: Schema, sample: Sample, name = ''): unknown[] {
  const variants = variantsOf(schema);
  if (variants) return variants.flatMap((variant) => spoiltValues(variant, sample, name));
  const good = goodValue(schema, sample, name);
  const { items, properties, type } = schema;
  if (items) {
    const [one] = good as unknown[];
    return [
      ...wrongTypes,
      [one, one],
      Array(500).fill(one),
      ...spoiltValues(items, sample, name).map((item) => [item]),
    ];
  }
  if (properties) {
    const spoilt = Object.entries(properties).flatMap(([key, field]) =>
      spoiltValues(field, sample, key).map((value) => ({ ...(good as object), [key]: value })),
    );
    return [...wrongTypes, ...spoilt];
  }
  // Each other choice is good by itself, but may not fit the fields around it.
  if (schema.enum || schema.const) return ['x', 'constructor', null, ...(schema.enum?.slice(1) ?? [])];
  return [...wrongTypes, ...(type === 'string' ? badTexts : badNumbers)];
}

/** Bodies that no schema describes, each with its content type. */
export const brokenBodies: [string, string | Buffer][] = [
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', '['.repeat(30_000) + ']'.repeat(30_000)],
  ['application/json; charset=utf-16', Buffer.from([0xff, 0xfe, 0x7b, 0x00])],
  ['application/x-www-form-urlencoded', 'a=%ff&a=%00&__proto__[b]=1'],
  ['application/xml', '<a/>'],
  ['text/plain', '{}'],
  ['multipart/form-data', ''],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off',
  ],
  ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="__proto__"\r\n\r\n1\r\n--b--'],
];

export const brokenHeaders: Record<string, string>[] = [
  { 'idempotency-key': '' },
  { 'idempotency-key': '00000000-0000-0000-0000-000000000000' },
  { 'x-pin': '', 'x-signature': 'ÿ'.repeat(64) },
  { authorization: 'Bearer a.b.c' },
  { 'accept-language': 'fa', range: 'bytes=9-1,x', 'if-none-match': '"' },
];
