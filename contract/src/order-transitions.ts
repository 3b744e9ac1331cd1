import * as z from 'zod';

export const orderStateSchema = z.object({
  status: z.enum(['paid', 'shipped', 'delivered', 'cancelled', 'refunded']),
  cancellation: z
    .enum(['requested', 'declined'])
    .nullable()
    .describe("The buyer's request to cancel a paid order."),
  rating: z.int().nullable(),
  breakStatus: z
    .enum(['selling', 'dealt', 'opened', 'called_off'])
    .nullable()
    .describe(
      "How far the break had come while this order held its spot. Null unless the order is a spot's.",
    ),
});
type OrderState = z.infer<typeof orderStateSchema>;

export const orderActorSchema = z.enum(['buyer', 'seller', 'moderator', 'system']);
export type OrderActor = z.infer<typeof orderActorSchema>;

export const orderActionSchema = z.enum([
  'ship',
  'correct_tracking',
  'deliver',
  'rate',
  'request_cancellation',
  'accept_cancellation',
  'decline_cancellation',
  'refund',
]);
export type OrderAction = z.infer<typeof orderActionSchema>;

interface OrderTransition {
  actors: OrderActor[];
  /** The order must match every field. */
  from: Pick<OrderState, 'status'> & Partial<OrderState>;
  to: Pick<OrderState, 'status'> & Partial<OrderState>;
  refundsCharge?: true;
}

/** Everything that can happen to an order. The server enforces this table, and the app derives its buttons from it. */
export const ORDER_TRANSITIONS: Record<OrderAction, OrderTransition> = {
  ship: { actors: ['seller'], from: { status: 'paid' }, to: { status: 'shipped', cancellation: null } },
  correct_tracking: { actors: ['seller'], from: { status: 'shipped' }, to: { status: 'shipped' } },
  deliver: { actors: ['buyer', 'system'], from: { status: 'shipped' }, to: { status: 'delivered' } },
  rate: { actors: ['buyer'], from: { status: 'delivered', rating: null }, to: { status: 'delivered' } },
  request_cancellation: {
    actors: ['buyer'],
    from: { status: 'paid', cancellation: null },
    to: { status: 'paid', cancellation: 'requested' },
  },
  accept_cancellation: {
    actors: ['seller'],
    from: { status: 'paid', cancellation: 'requested' },
    to: { status: 'cancelled', cancellation: null },
    refundsCharge: true,
  },
  decline_cancellation: {
    actors: ['seller'],
    from: { status: 'paid', cancellation: 'requested' },
    to: { status: 'paid', cancellation: 'declined' },
  },
  refund: {
    actors: ['seller', 'moderator', 'system'],
    from: { status: 'paid' },
    to: { status: 'refunded', cancellation: null },
    refundsCharge: true,
  },
};

export const AUTOMATIC_DELIVERY_DAYS = 21;

export function isAwaitingBreak({ breakStatus }: Pick<OrderState, 'breakStatus'>): boolean {
  return breakStatus !== null && breakStatus !== 'opened';
}

/** An unshipped parcel is held while it has no address, or holds a spot of an unopened break. */
export function isParcelShippable(parcel: {
  address: object | null;
  orders: Pick<OrderState, 'breakStatus'>[];
}): boolean {
  return parcel.address !== null && !parcel.orders.some(isAwaitingBreak);
}

/** Why a break forbids an action that `ORDER_TRANSITIONS` allows on a spot's order, or null. */
export function findSpotRefusal(order: OrderState, action: OrderAction, actor: OrderActor): string | null {
  if (action === 'ship' && isAwaitingBreak(order)) return 'A spot ships only after its break is opened.';
  const isAssigned = order.breakStatus === 'dealt' || order.breakStatus === 'opened';
  const leadsToRefund = action === 'request_cancellation' || ORDER_TRANSITIONS[action].refundsCharge;
  if (isAssigned && leadsToRefund && (actor === 'buyer' || actor === 'seller'))
    return 'Once teams are dealt or the break is opened, only a moderator can refund a spot.';
  return null;
}

export function canApplyAction(order: OrderState, action: OrderAction, actor: OrderActor): boolean {
  const { actors, from } = ORDER_TRANSITIONS[action];
  return (
    actors.includes(actor) &&
    findSpotRefusal(order, action, actor) === null &&
    Object.entries(from).every(([field, value]) => order[field as keyof OrderState] === value)
  );
}
