export { drawOpenGiveaway } from './lifecycle';
export { registerGiveaways } from './register';
