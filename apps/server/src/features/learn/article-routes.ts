import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { type SelectQueryBuilder, sql } from 'kysely';
import parseRange from 'range-parser';
import { z } from 'zod';
import { done, field, idParams, wire } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { mapPage, pageOf, pageQuery, readPage } from '../../platform/api/page.ts';
import { type Api, languageOf, route } from '../../platform/api/routes.ts';
import { fileField, readForm, withUploads } from '../../platform/api/uploads.ts';
import { audited } from '../../platform/audited.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import { invalidRequest, notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import type { Article } from './tables.ts';

const MAX_VIDEO_MEGABYTES = 20;
const videoForm = z.object({ file: fileField });
const articleRequest = z.object({
  id: field.id.optional(),
  titleFa: field.text(150),
  titleEn: field.text(150),
  bodyFa: field.text(15_000),
  bodyEn: field.text(15_000),
  published: z.boolean(),
});
const articleSchema = z
  .object({
    id: wire.id,
    title: z.string(),
    kind: z.enum(['article', 'video']),
    body: z.string().meta({ description: 'Plain text' }),
    videoUrl: z.string().nullable(),
  })
  .meta({ id: 'Article' });

/** MP4's first box. Pictures such as HEIC share the box, and differ in the brand. */
function isMp4(bytes: Buffer): boolean {
  return /^ftyp(iso.|mp4.|avc1|M4V )$/.test(bytes.toString('latin1', 4, 12));
}

export function articleRoutes(api: Api, services: Services): void {
  const { db, files, config, clock } = services;
  const published = (): SelectQueryBuilder<Tables, 'articles', Article> =>
    db.selectFrom('articles').selectAll().where('published', '=', true);
  const view = ({ id, title, body, video }: Article, language: 'fa' | 'en'): z.infer<typeof articleSchema> => ({
    id,
    title: title[language],
    body: body[language],
    kind: video ? 'video' : 'article',
    videoUrl: video && `/articles/${id}/video`,
  });

  api.get(
    '/articles',
    route('visitor', 'Articles and videos', { querystring: pageQuery, response: { 200: pageOf(articleSchema) } }),
    async (request) =>
      mapPage(await readPage(published(), request.query), (article) => view(article, languageOf(request))),
  );

  api.get(
    '/articles/:id',
    route('visitor', 'An article', { params: idParams, response: { 200: articleSchema } }),
    async (request) =>
      view(
        await published().where('id', '=', request.params.id).executeTakeFirstOrThrow(notFound),
        languageOf(request),
      ),
  );

  api.get(
    '/articles/:id/video',
    route('visitor', 'A video, whole or by range', { params: idParams }),
    async ({ params, headers }, reply) => {
      const { video } = await published().where('id', '=', params.id).executeTakeFirstOrThrow(notFound);
      if (!video) throw notFound();
      const bytes = await (video.startsWith('videos/')
        ? files.get(video)
        : readFile(path.join(config.assetsFolder, video)));
      const ranges = parseRange(bytes.length, headers.range ?? '');
      const [range] = typeof ranges === 'number' ? [] : ranges;
      reply.type('video/mp4').header('accept-ranges', 'bytes').header('cache-control', 'public, max-age=3600');
      return range
        ? reply
            .code(206)
            .header('content-range', `bytes ${range.start}-${range.end}/${bytes.length}`)
            .send(bytes.subarray(range.start, range.end + 1))
        : reply.send(bytes);
    },
  );

  listRoute(api, services, {
    url: '/operator/articles',
    roles: ['support'],
    summary: 'Articles',
    dated: false,
    columns: {
      titleFa: column.text('Persian title', 'عنوان فارسی'),
      titleEn: column.text('English title', 'عنوان انگلیسی'),
      kind: column.choice('Kind', 'نوع', {
        article: { en: 'Article', fa: 'مقاله' },
        video: { en: 'Video', fa: 'ویدیو' },
      }),
      published: column.state({ true: { en: 'Published', fa: 'منتشرشده' }, false: { en: 'Draft', fa: 'پیش‌نویس' } }),
      bodyFa: column.hidden,
      bodyEn: column.hidden,
    },
    source: () =>
      sql`select id, title->>'fa' as "titleFa", title->>'en' as "titleEn", body->>'fa' as "bodyFa", body->>'en' as "bodyEn", published, case when video is null then 'article' else 'video' end as kind from articles`,
  });

  api.post(
    '/operator/articles',
    route(['support'], 'Write an article, or with `id` change one', { body: articleRequest, response: done }),
    ({ body, operator }) =>
      audited(services, operator, 'learn.saveArticle', async (trx, now) => {
        const [id, after] = [
          body.id ?? newId(now),
          {
            title: { fa: body.titleFa, en: body.titleEn },
            body: { fa: body.bodyFa, en: body.bodyEn },
            published: body.published,
          },
        ];
        const before = await trx.selectFrom('articles').selectAll().where('id', '=', id).executeTakeFirst();
        await trx
          .insertInto('articles')
          .values({ id, ...after })
          .onConflict((conflict) => conflict.column('id').doUpdateSet(after))
          .execute();
        return { subjectId: id, before, after };
      }),
  );

  withUploads(api, (uploads) =>
    uploads.post(
      '/operator/articles/:id/video',
      route(['support'], "Upload an article's MP4", { params: idParams, response: done }, { form: videoForm }),
      async (request) => {
        const { id } = await db
          .selectFrom('articles')
          .select('id')
          .where('id', '=', request.params.id)
          .executeTakeFirstOrThrow(notFound);
        const { file } = await readForm(request, videoForm, MAX_VIDEO_MEGABYTES);
        if (!isMp4(file))
          throw invalidRequest('file', { en: 'The file is not an MP4 video.', fa: 'فایل فرستاده‌شده ویدیوی MP4 نیست.' });
        const video = `videos/${newId(clock.now())}`;
        await files.put(video, file);
        return audited(services, request.operator, 'learn.setVideo', async (trx) => ({
          subjectId: id,
          after: await trx
            .updateTable('articles')
            .set({ video })
            .where('id', '=', id)
            .returning('video')
            .executeTakeFirst(),
        }));
      },
    ),
  );
}
