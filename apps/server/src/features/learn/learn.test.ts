import { expect, test } from 'vitest';
import { form } from '../../../test/api.ts';
import { useServer } from '../../../test/use-server.ts';

const server = useServer();

test('visitors get eight starter articles and a video that plays by range', async () => {
  const { items } = await server.visitor.get('/articles');
  expect(items.map(({ kind }) => kind)).toEqual([...Array(8).fill('article'), 'video']);
  const { status, bytes } = await server.visitor.send('GET', items[8].videoUrl, undefined, { range: 'bytes=4-7' });
  expect([status, String(bytes)]).toEqual([206, 'ftyp']);
});

test('a draft is hidden, and an upload that is not a video, or is too large, is refused by name', async () => {
  const operator = await server.operator('support');
  await operator.post('/operator/articles', {
    titleFa: 'تازه',
    titleEn: 'New',
    bodyFa: 'متن',
    bodyEn: 'Text',
    published: false,
  });
  const [{ id }] = (await operator.get('/operator/articles?published=false')).items;
  expect((await server.visitor.send('GET', `/articles/${id}`)).status).toBe(404);
  const upload = (file) => operator.refused(`/operator/articles/${id}/video`, form({ file }));
  expect([(await upload(Buffer.from('<html>'))).detail, (await upload(Buffer.alloc(21 * 2 ** 20))).detail]).toEqual([
    'The file is not an MP4 video.',
    expect.stringContaining('20 MB'),
  ]);
});
