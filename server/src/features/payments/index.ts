export { createCharge, resolveAttempt, type PaymentDependencies } from './attempts';
export { checkGatewayConformance } from './conformance';
export {
  loadPaymentMethods,
  markCardDeclined,
  removePaymentMethod,
  savePaymentMethod,
} from './payment-methods';
export { registerRefunds, requestRefund } from './refunds';
