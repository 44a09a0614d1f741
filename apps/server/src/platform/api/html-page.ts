import type { Language } from '@goldsilver/domain/format';
import type { FastifyReply } from 'fastify';
import { Markup, markup } from '../markup.ts';

const style = new Markup(`
@font-face{font-family:Vazirmatn;src:url(/console/fonts/Vazirmatn-Regular.woff2)}
body{font:17px/1.7 Vazirmatn,system-ui,sans-serif;background:#f6f2ea;color:#16202e;margin:0;padding:16px}
main{max-width:760px;margin:auto;background:#fffdf9;border:1px solid #ddd5c4;border-radius:14px;padding:24px}
h1{font-size:24px;margin:0 0 16px}table{width:100%;border-collapse:collapse;margin:16px 0;font-size:15px}
th,td{text-align:start;padding:8px 4px;border-bottom:1px solid #ddd5c4}th{color:#565e6b;font-weight:400}
button,.button{display:block;box-sizing:border-box;width:100%;margin-top:12px;padding:14px;border:1px solid #857c69;border-radius:10px;background:none;color:inherit;font:inherit;text-align:center;text-decoration:none}
.main{background:#e2b13c;border-color:#e2b13c;font-weight:700}
@media print{body{background:none;padding:0}main{border:0}}`);

interface Page {
  language: Language;
  title: string;
  body: Markup;
  /** An address to go on to at once. */
  forwardTo?: string;
}

/** A page with no script: a gateway's way in or out, an invoice, a packing slip or a statement. */
export function sendPage(reply: FastifyReply, { language, title, body, forwardTo }: Page): FastifyReply {
  const page = markup`<!doctype html><html lang="${language}" dir="${language === 'fa' ? 'rtl' : 'ltr'}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="referrer" content="origin">${forwardTo ? markup`<meta http-equiv="refresh" content="0;url=${forwardTo}">` : ''}
<title>${title}</title><style>${style}</style></head><body><main><h1>${title}</h1>${body}</main></body></html>`;
  return reply
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    )
    .type('text/html; charset=utf-8')
    .send(page.text);
}

export function factsTable(facts: [string, string][]): Markup {
  return markup`<table>${facts.map(([label, value]) => markup`<tr><th scope="row">${label}</th><td><bdi>${value}</bdi></td></tr>`)}</table>`;
}

export function rowsTable(header: string[], rows: string[][]): Markup {
  return markup`<table><tr>${header.map((label) => markup`<th scope="col">${label}</th>`)}</tr>${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td><bdi>${cell}</bdi></td>`)}</tr>`)}</table>`;
}
