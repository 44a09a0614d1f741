import type { Text } from '@goldsilver/domain/format';
import type { z } from 'zod';
import type { BooksRules, Caller, Runner } from '../ledger/index.ts';
import type { Api, Role } from '../platform/api/routes.ts';
import type { Migrations } from '../platform/database/tables.ts';
import type { Job } from '../platform/jobs.ts';
import type { KeyUse } from '../platform/key-uses.ts';
import type { Platform } from '../platform/platform.ts';
import type { Setting } from '../platform/settings.ts';
import type { Tokens } from '../platform/tokens.ts';
import type { Providers } from '../providers/index.ts';

/** All that a route or job can reach. */
export interface Services extends Platform {
  runner: Runner;
  providers: Providers;
  tokens: Record<'customer' | 'operator', Tokens>;
  /** Every feature, for the pages that show all settings, queues or approvals. */
  features: Feature[];
}

/** Work that waits for an operator, counted on the Today page and in the console's sidebar. */
export interface Queue {
  /** Also the console's page for it, such as `kyc`. */
  name: string;
  label: Text;
  roles: Role[];
  measure(services: Services): Promise<{ count: number; oldestAt: Date | null }>;
}

/** Something wrong that an operator must know now, such as an overdue withdrawal. */
export interface Alert {
  name: string;
  text: Text;
  /** The console's page that deals with it. */
  page: string;
}

/** An action that one operator proposes and another approves. */
export interface Approval<Input = unknown> {
  /** `feature.verb`. */
  kind: string;
  /** Who can approve, besides admins. */
  roles: Role[];
  /** Reads the proposal's stored JSON. */
  input: z.ZodType<Input>;
  describe(input: Input): Text;
  /** Runs as the approver, with the approval's id as the request id. It runs again after a crash, so it must be repeatable. */
  apply(services: Services, input: Input, caller: Caller): Promise<unknown>;
}

/** What a feature folder gives to the server. `cli/features.ts` lists them. */
export interface Feature {
  name: string;
  migrations?: Migrations;
  settings?: Setting[];
  routes?(api: Api, services: Services): void | Promise<void>;
  jobs?: Job<Services>[];
  books?: BooksRules;
  /** Everything that it stores under a secret key, so that the key can be retired. */
  keyUses?: KeyUse[];
  approvals?: Approval[];
  queues?: Queue[];
  alerts?(services: Services): Promise<Alert[]>;
}

export function defineApproval<Input>(approval: Approval<Input>): Approval<Input> {
  return approval;
}
