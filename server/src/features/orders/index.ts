export { fillMissingParcelAddresses } from './missing-address';
export { createOrder, getOrder, type OnOrderStatusChanged, type OrderRow } from './orders';
export { calculateShippingCents, lockBuyerInShow } from './parcel-assignment';
export { registerOrders } from './register';
export * from './sales';
export { exportPayoutsCsv } from './statement-csv';
export { refundOrder } from './transitions';
export { anonymizeOrders } from './user-records';
