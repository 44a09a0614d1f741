import { freeMetal, freeRial, owedOn, record } from './account.ts';
import { grams, least, metalFor, metals, total, valueAt } from './arithmetic.ts';
import { dayOf, isoDay, monthsAfter } from './calendar.ts';
import { marketTerms, priceRefusals } from './prices.ts';
import { MINIMUM_MG, trade } from './trading.ts';
import type { Account, Facility, Ruling, World } from './world.ts';

const CUSTOMER_CAP = 2_000_000_000n;
export const GRACE_DAYS = 30;

export const isOpen = ({ state }: Facility): boolean => state !== 'rejected' && state !== 'repaid';

export function facilityLimit({ quotes }: World, account: Account): bigint {
  const metalValue = total(metals.map((metal) => valueAt(freeMetal(account, metal), quotes[metal].sell)));
  return least((freeRial(account) + metalValue) / 2n, CUSTOMER_CAP);
}

function scheduleFromToday(world: World, { principal, months }: Facility): Facility['instalments'] {
  const each = principal / BigInt(months);
  return Array.from({ length: months }, (_, index) => {
    const rial = index < months - 1 ? each : principal - each * BigInt(index);
    return { due: monthsAfter(dayOf(world.now), index + 1), rial, owed: rial };
  });
}

export function requestFacility(
  world: World,
  account: Account,
  asked: Pick<Facility, 'metal' | 'principal' | 'months'>,
): Ruling {
  const mg = metalFor(asked.principal, marketTerms(world, asked.metal, 'buy'));
  return {
    refusals: {
      not_eligible: account.facilities.some(isOpen) || asked.principal > facilityLimit(world, account),
      below_minimum: mg < MINIMUM_MG,
    },
    apply(id) {
      const facility: Facility = { ...asked, id, state: 'requested', mg, lockedMg: 0n, instalments: [] };
      account.facilities.push(facility);
      return facilityView(world, facility);
    },
  };
}

export function approveFacility(world: World, account: Account, facility: Facility): Ruling {
  const { metal, principal } = facility;
  const terms = marketTerms(world, metal, 'buy');
  const mg = metalFor(principal, terms);
  return {
    refusals: {
      ...priceRefusals(world, metal),
      already_decided: facility.state !== 'requested',
      not_eligible: principal > facilityLimit(world, account),
      vault_short: mg > world.unsold[metal],
    },
    apply() {
      account.rial += principal;
      record(account, { type: 'facility', status: 'settled', rial: principal });
      trade(world, account, metal, mg, terms);
      Object.assign(facility, { state: 'active', mg, lockedMg: mg, instalments: scheduleFromToday(world, facility) });
      return facilityView(world, facility);
    },
  };
}

export function rejectFacility(world: World, facility: Facility): Ruling {
  return {
    refusals: { already_decided: facility.state !== 'requested' },
    apply: () => facilityView(world, Object.assign(facility, { state: 'rejected' })),
  };
}

function repay(world: World, account: Account, facility: Facility, rial: bigint): void {
  account.rial -= rial;
  record(account, { type: 'instalment', status: 'settled', rial });
  let left = rial;
  for (const instalment of facility.instalments) {
    const part = least(left, instalment.owed);
    instalment.owed -= part;
    left -= part;
  }
  if (owedOn(facility) > 0n) return;
  Object.assign(facility, { state: 'repaid', lockedMg: 0n });
  world.note('facility repaid');
}

export function payFacility(world: World, account: Account, facility: Facility, all: boolean): Ruling {
  const rial = all ? owedOn(facility) : (facility.instalments.find(({ owed }) => owed)?.owed ?? 0n);
  return {
    refusals: { already_decided: rial === 0n, insufficient_funds: rial > freeRial(account) },
    apply() {
      repay(world, account, facility, rial);
      return facilityView(world, facility);
    },
  };
}

/** Once a day, whole instalments, oldest first, from free money. */
export function collectInstalments(world: World): void {
  const today = dayOf(world.now);
  for (const account of world.accounts) {
    const facility = account.facilities.find((candidate) => owedOn(candidate) > 0n);
    if (!facility || facility.collectedOn === today) continue;
    facility.collectedOn = today;
    for (const { due, owed } of facility.instalments) {
      if (owed === 0n || due > today) continue;
      if (owed > freeRial(account)) break;
      repay(world, account, facility, owed);
      world.note('instalment collected');
    }
    if (facility.state === 'active' && facility.instalments.some(({ due, owed }) => owed && today - due > GRACE_DAYS)) {
      facility.state = 'defaulted';
      world.note('facility defaulted');
    }
  }
}

export function sellCollateral(world: World, account: Account, facility: Facility): Ruling {
  const { metal } = facility;
  return {
    refusals: { ...priceRefusals(world, metal), nothing_to_sell: facility.state !== 'defaulted' || !facility.lockedMg },
    apply() {
      const [terms, owed] = [marketTerms(world, metal, 'sell'), owedOn(facility)];
      const mg = least(facility.lockedMg, metalFor(owed, terms));
      const { rial } = trade(world, account, metal, mg, terms);
      facility.lockedMg -= mg;
      repay(world, account, facility, least(owed, rial));
      world.note(rial < owed ? 'default sale left a debt' : 'default sale cleared the debt');
      return facilityView(world, facility);
    },
  };
}

export function facilityView(world: World, facility: Facility): object {
  const { id, state, mg, lockedMg } = facility;
  const instalments = state === 'requested' ? scheduleFromToday(world, facility) : facility.instalments;
  return {
    id,
    state,
    grams: grams(mg),
    lockedGrams: grams(lockedMg),
    owedRial: String(owedOn(facility)),
    instalments: instalments.map(({ due, rial, owed }) => ({
      dueDate: isoDay(due),
      amountRial: String(rial),
      owedRial: String(owed),
    })),
  };
}
