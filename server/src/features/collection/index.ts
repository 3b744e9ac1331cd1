export { findUnreservedCopies, moveReservedCopies, releaseCopies, reserveCopies, type Copy } from './copies';
export { DESCRIPTION_COLUMNS } from './description';
export { getSummary, listItems } from './queries';
export { registerCollection } from './register';
export { removeCollectionRecords } from './user-records';
