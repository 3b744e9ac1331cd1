export { drawOpenGiveaway } from './lifecycle';
export { registerGiveaways } from './register';
export { anonymizeGiveaways } from './user-records';
