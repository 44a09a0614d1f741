import { toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import { timelineSchema, wire } from '../../platform/api/fields.ts';
import { addressSchema } from '../addresses/index.ts';
import { type Delivery, deliveryStates } from './tables.ts';

export const deliverySchema = z
  .object({
    id: wire.id,
    state: z.enum(deliveryStates),
    metal: wire.metal,
    grams: wire.grams,
    feeRial: wire.rial,
    address: addressSchema,
    handoverCode: z.string().nullable().meta({ description: 'While it is on its way' }),
    serials: z.string().nullable(),
    shipmentCode: z.string().nullable(),
    timeline: timelineSchema,
    createdAt: wire.instant,
  })
  .meta({ id: 'Delivery' });

export const movedSchema = deliverySchema.pick({ id: true, state: true });

export type DeliveryView = z.infer<typeof deliverySchema>;

export function deliveryView(row: Delivery): DeliveryView {
  const { id, state, metal, address, serials, timeline } = row;
  return {
    id,
    state,
    metal,
    address,
    serials,
    timeline,
    grams: toGrams(row.milligrams),
    feeRial: String(row.fee_rial),
    handoverCode: state === 'shipped' ? row.handover_code : null,
    shipmentCode: row.shipment_code,
    createdAt: row.created_at.toISOString(),
  };
}
