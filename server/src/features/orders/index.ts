export { createOrder, getOrder, type OnOrderStatusChanged, type OrderRow } from './orders';
export { calculateShippingCents, lockBuyerInShow } from './parcel-assignment';
export { registerOrders } from './register';
export * from './sales';
