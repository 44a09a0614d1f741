import { spellJalali, tehranDay, timeOfDay } from '@goldsilver/domain/calendar';
import { trackingNumber } from '@goldsilver/domain/tracking';
import type { Db } from '../../platform/database/tables.ts';
import { markup } from '../../platform/markup.ts';
import type { Cell } from '../../platform/spreadsheets/write-xlsx.ts';
import type { PayaBatch, Withdrawal } from './tables.ts';

const PAGE_ROWS = 5_000;
const CENTRAL_BANK_BIC = 'BMJIIRTHXXX';

type Row = Pick<Withdrawal, 'id' | 'iban' | 'payee' | 'amount_rial'>;

/** The letter keeps a spreadsheet from rounding it, and it comes back in the results file. */
export function referenceOf(id: string): string {
  return `W${trackingNumber(id)}`;
}

async function* pagesOf(db: Db, batch: PayaBatch): AsyncGenerator<Row[]> {
  const rows = db
    .selectFrom('withdrawals')
    .select(['id', 'iban', 'payee', 'amount_rial'])
    .where('batch_id', '=', batch.id)
    .orderBy('id')
    .limit(PAGE_ROWS);
  for (
    let page = await rows.execute();
    page.length > 0;
    page = await rows.where('id', '>', page.at(-1)?.id ?? '').execute()
  )
    yield page;
}

export async function* batchTable(db: Db, batch: PayaBatch): AsyncGenerator<Cell[][]> {
  yield [['شناسه', 'شماره شبا', 'نام و نام خانوادگی', 'مبلغ', 'بابت', 'نتیجه']];
  for await (const rows of pagesOf(db, batch))
    yield rows.map(({ id, iban, payee, amount_rial }) => [
      referenceOf(id),
      iban,
      payee,
      { number: String(amount_rial) },
      batch.purpose,
      null,
    ]);
}

export function messageIdOf({ debtor_iban, serial }: PayaBatch): string {
  return debtor_iban + String(serial).padStart(9, '0');
}

/** ISO 20022's names, but with Jalali dates, and the word EMPTY for what is absent. */
export async function* batchCcti(db: Db, batch: PayaBatch): AsyncGenerator<string> {
  const jalali = (instant: Date): string => spellJalali(tehranDay(instant), '-');
  const totals = markup`<NbOfTxs>${batch.row_count}</NbOfTxs><CtrlSum>${batch.total_rial}</CtrlSum>`;
  yield markup`<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:pain.001.001.03"><CstmrCdtTrfInitn>
<GrpHdr><MsgId>${messageIdOf(batch)}</MsgId><CreDtTm>${jalali(batch.built_at)}T${timeOfDay(batch.built_at)}:00</CreDtTm>${totals}<InitgPty><Nm>${batch.debtor_name}</Nm></InitgPty></GrpHdr>
<PmtInf><PmtInfId>1</PmtInfId><PmtMtd>TRF</PmtMtd>${totals}<ReqdExctnDt>${jalali(new Date(Math.max(batch.cycle_at.getTime(), batch.built_at.getTime())))}</ReqdExctnDt>
<Dbtr><Nm>${batch.debtor_name}</Nm></Dbtr><DbtrAcct><Id><IBAN>${batch.debtor_iban}</IBAN></Id></DbtrAcct><DbtrAgt><FinInstnId><BIC>${CENTRAL_BANK_BIC}</BIC></FinInstnId></DbtrAgt>
`.text;
  for await (const rows of pagesOf(db, batch)) {
    yield markup`${rows.map(
      ({
        id,
        iban,
        payee,
        amount_rial,
      }) => markup`<CdtTrfTxInf><PmtId><InstrId>EMPTY</InstrId><EndToEndId>EMPTY</EndToEndId></PmtId><Amt><InstdAmt Ccy="IRR">${amount_rial}</InstdAmt></Amt>
<Cdtr><Nm>${payee}</Nm><Id><PrvtId><Othr><Id>EMPTY</Id></Othr></PrvtId></Id></Cdtr><CdtrAcct><Id><IBAN>${iban}</IBAN></Id></CdtrAcct><RmtInf><Ustrd>${referenceOf(id)}</Ustrd></RmtInf></CdtTrfTxInf>
`,
    )}`.text;
  }
  yield '</PmtInf></CstmrCdtTrfInitn></Document>\n';
}
