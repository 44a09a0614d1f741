import type { Providers } from '../../src/providers/index.ts';
import type { IncomingTransfer, TransferStatus } from '../../src/providers/transfer/index.ts';

/** `deaf`: calls time out before they arrive. `mute`: they are carried out, and the answer is lost. */
export type Line = 'up' | 'deaf' | 'mute';

/** The bank gateway and the transfer provider, behind lines that can fail. */
export interface Outside {
  lines: { gateway: Line; transfers: Line };
  /** Every submission that the transfer provider carried out, repeats included. */
  carriedOut: { reference: string; milligrams: bigint }[];
  /** The outcomes that reached the dealer. */
  told: Map<string, 'done' | 'refused'>;
  /** What the provider lists as having arrived. */
  incoming: IncomingTransfer[];
  connect(providers: Providers): Providers;
}

export const UNKNOWN_RECIPIENT = 'REFUSE';

async function over<Result>(line: Line, call: () => Promise<Result> | Result): Promise<Result> {
  if (line !== 'deaf') {
    const result = await call();
    if (line === 'up') return result;
  }
  throw new Error('The provider timed out');
}

export function createOutside(): Outside {
  const outside: Outside = {
    lines: { gateway: 'up', transfers: 'up' },
    carriedOut: [],
    told: new Map(),
    incoming: [],
    connect,
  };
  const { lines, carriedOut, told } = outside;

  function statusOf(reference: string): TransferStatus {
    const isKnown = carriedOut.some((transfer) => transfer.reference === reference);
    return isKnown ? { state: 'done', externalRef: `out-${reference}` } : { state: 'never_received' };
  }

  function tell(reference: string, status: TransferStatus): TransferStatus {
    if (status.state === 'done' || status.state === 'refused') told.set(reference, status.state);
    return status;
  }

  function connect(providers: Providers): Providers {
    return {
      ...providers,
      gateways: providers.gateways.map((gateway) => ({
        ...gateway,
        create: (request) => over(lines.gateway, () => gateway.create(request)),
        verify: (payment) => over(lines.gateway, () => gateway.verify(payment)),
      })),
      // Only a submission's answer is lost on a mute line, or no transfer would get as far as being submitted.
      transfer: {
        operatorRun: false,
        status: async (reference) =>
          tell(reference, await over(lines.transfers === 'deaf' ? 'deaf' : 'up', () => statusOf(reference))),
        async submit({ reference, milligrams, recipientCode }) {
          const status = await over(lines.transfers, (): TransferStatus => {
            if (recipientCode === UNKNOWN_RECIPIENT) return { state: 'refused', reason: 'Unknown recipient' };
            carriedOut.push({ reference, milligrams });
            return statusOf(reference);
          });
          return tell(reference, status);
        },
        receive: async () => outside.incoming,
      },
    };
  }

  return outside;
}
