export { alertCardLots, alertListingPublished, alertShowStarted } from './broadcasts';
export { alertOrderUpdate, alertWinDeclined } from './order-alerts';
export { alertOutbid } from './outbid';
export { registerAlerts } from './register';
export { removeAlertRecords } from './user-records';
export { SENDER_PLACEHOLDER } from './content';
export { queueAlert } from './delivery';
