export { fillMissingParcelAddresses } from './missing-address';
export {
  createOrder,
  getOrder,
  lockOrder,
  publishOrderChange,
  type OnOrderStatusChanged,
  type OrderRow,
} from './orders';
export { calculateShippingCents, isChargedInOpenParcel, lockBuyerInShow } from './parcel-assignment';
export { registerOrders } from './register';
export * from './sales';
export { moveSpotOrder, updateSpotOrder } from './spot-orders';
export { exportPayoutsCsv } from './statement-csv';
export { refundOrder, type OrderHooks } from './transitions';
export { anonymizeOrders } from './user-records';
