export { countRelatedUsers, listRelatedUserIds, type RelationList } from './lists';
export { registerSocial } from './register';
export { isBlockedBy, isBlockedEitherWay, selectBlockedEitherWayIds, selectFolloweeIds } from './relations';
export { removeRelations } from './user-records';
