export { registerCollection } from './register';
