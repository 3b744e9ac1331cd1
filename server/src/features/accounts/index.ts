export { findAddress, loadAddresses, removeAddress, saveAddress } from './addresses';
export { createAuthenticator } from './authenticator';
export { registerAccounts } from './register';
export { startSession } from './sessions';
export { getPublicUser, getUser, loadPublicUsers, promoteToModerator } from './users';
export { getActiveUserId, setAvatar } from './profile';
export { removeAppleIdentities } from './apple-identities';
export {
  anonymizeAccount,
  isSuspended,
  listPersonalTerms,
  lockAccount,
  restoreAccount,
  suspendAccount,
} from './account-status';
