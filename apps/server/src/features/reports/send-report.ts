import type { Text } from '@goldsilver/domain/format';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { languageOf } from '../../platform/api/routes.ts';
import { audit } from '../../platform/audit.ts';
import { sendTable, type TableFormat, tableFormats } from '../../platform/spreadsheets/export-table.ts';
import type { Services } from '../feature.ts';

export const reportQuery = z.object({ format: z.enum(tableFormats).optional() });

interface Report {
  name: string;
  head: Text[];
  rows: [label: Text, ...figures: (string | null)[]][];
}

/** A report as a file, logged like the export of a list. */
export async function sendReport(
  { db, clock }: Services,
  reply: FastifyReply,
  { format, ...filters }: { format: TableFormat },
  { name, head, rows }: Report,
): Promise<never> {
  const { request } = reply;
  const language = languageOf(request);
  await audit(
    db,
    { operatorId: request.operator.id, action: 'reports.export', subjectId: request.routeOptions.url, after: filters },
    clock.now(),
  );
  const table = [
    head.map((label) => label[language]),
    ...rows.map(([label, ...figures]) => [label[language], ...figures.map((number) => (number ? { number } : null))]),
  ];
  return sendTable(reply, name, [table], { format, rightToLeft: language === 'fa' }) as never;
}
