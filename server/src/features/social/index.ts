export { countRelatedUsers, listRelatedUserIds, type RelationList } from './lists';
export { registerSocial } from './register';
export { isBlockedEitherWay, selectBlockedEitherWayIds, selectFolloweeIds } from './relations';
export { removeRelations } from './user-records';
