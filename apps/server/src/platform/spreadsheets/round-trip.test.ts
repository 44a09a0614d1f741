import { expect, test } from 'vitest';
import { form } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();
const looks = ['fa', 'en'].flatMap((language) => ['csv', 'xlsx'].map((format) => [language, format]));

async function reimport(from, into, language) {
  const operator = await server.operator();
  const { bytes } = await operator.send('GET', from, undefined, { 'accept-language': language });
  return operator.post(`/operator/${into}/import?dryRun=true`, form({ file: bytes }));
}

test.each(looks)('every import reads its own template (%s, %s)', async (language, format) => {
  const read = async (name) => {
    const { rowCount, problems } = await reimport(`/operator/${name}/import/template?format=${format}`, name, language);
    return [name, rowCount, problems.map(({ code }) => code)];
  };
  for (const name of ['prices', 'products', 'holidays', 'vault']) expect(await read(name)).toEqual([name, 1, []]);
  expect(await read('paya')).toEqual(['paya', 0, ['unknown']]);
});

test.each(looks)('an exported catalogue imports again, with its leading zeros (%s, %s)', async (language, format) => {
  const product = { sku: '007', titleFa: 'نمونه', titleEn: 'Sample', kind: 'goldBar', metal: 'gold', purity: 995 };
  const figures = { weightGrams: '2.500', makingFeeRial: '1200000', stock: 3 };
  await (await server.operator()).post('/operator/products', { ...product, ...figures });
  const { rows, problems } = await reimport(`/operator/products?format=${format}`, 'products', language);
  expect([rows[0], problems]).toEqual([{ ...product, ...figures, active: 'shown' }, []]);
});

test.each(['fa', 'en'])('exported holidays import again (%s)', async (language) => {
  const [{ day, title }] = (await (await server.operator()).get('/operator/holidays')).items;
  const { rows, problems } = await reimport('/operator/holidays?format=csv', 'holidays', language);
  expect([rows[0], problems]).toEqual([{ date: day, title }, []]);
});

test('a serial number that Excel has rounded is a problem, not a serial number', async () => {
  const file = Buffer.from('metal,weight,purity,serial,receipt,cost\ngold,100,995,1.23457E+11,R-1,5');
  expect(await (await server.operator()).post('/operator/vault/import?dryRun=true', form({ file }))).toMatchObject({
    rows: [],
    problems: [{ row: 2, column: 'serial', code: 'rounded_number' }],
  });
});
