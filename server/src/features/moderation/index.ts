export { addLogEntry, listLogEntries } from './log';
export { closeReport, closeReportsOnTarget, createReport, listOpenReports } from './reports';
export { createShowAccessCheck, registerShowRoles } from './show-access';
export {
  assertCanChat,
  assertCanModerate,
  assignShowRole,
  isRemovedFromShow,
  REMOVED_FROM_SHOW,
} from './show-roles';
export { getTarget, listPaymentProblems, searchTargets } from './targets';
export { removeModerationRecords } from './user-records';
export { assertNoBlockedWord } from './word-filter';
