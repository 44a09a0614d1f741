import type { Schemas } from '@goldsilver/client';
import type { ReactNode } from 'react';
import { Lines } from './lines';
import { useFormat } from './use-format';

export type ListAnswer = Schemas['OperatorList'];
export type Column = ListAnswer['columns'][number];
export type Item = ListAnswer['items'][number] & { id: string };
type Tone = 'good' | 'waiting' | 'bad';

/** Anything longer may wrap. A Sheba has 26 characters. */
const LONGEST_UNBROKEN = { code: 26, text: 16 };

const tones: Record<Tone, string> = {
  good: 'verified settled done applied active delivered repaid closed answered true match',
  waiting:
    'pending review approved requested preparing paid packed shipped queued sentToPaya built handed waiting invited booked unavailable',
  bad: 'failed rejected returned defaulted late mismatch taken unusual differs wrong_amount wrong_card',
};

export function toneOf(state: string): Tone | undefined {
  return (Object.keys(tones) as Tone[]).find((tone) => tones[tone].split(' ').includes(state));
}

/** The column that says where a row stands. */
export function isState({ label }: Column): boolean {
  return label.en === 'State';
}

export function isFigure({ kind }: Column): boolean {
  return kind === 'rial' || kind === 'grams' || kind === 'count';
}

export function Mark({ tone, children }: { tone?: Tone; children: ReactNode }): ReactNode {
  return (
    <span className="mark" data-tone={tone}>
      {children}
    </span>
  );
}

export function Cell({ column, value }: { column: Column; value: string | null | undefined }): ReactNode {
  const { text, figure, day, moment } = useFormat();
  if (!value) return null;
  if (isFigure(column)) return <bdi className="figure">{figure(value)}</bdi>;
  const choice = column.choices?.[value];
  if (choice) return isState(column) || toneOf(value) ? <Mark tone={toneOf(value)}>{text(choice)}</Mark> : text(choice);
  switch (column.kind) {
    case 'lines':
      return <Lines text={value} />;
    case 'instant':
      return <bdi className="whole">{moment(value)}</bdi>;
    case 'day':
      return <bdi className="whole">{day(value)}</bdi>;
    case 'code':
    case 'tracking':
      return <bdi className={value.length > LONGEST_UNBROKEN.code ? 'prose' : 'whole'}>{value}</bdi>;
    default:
      return <bdi className={value.length > LONGEST_UNBROKEN.text ? 'prose' : 'whole'}>{value}</bdi>;
  }
}
