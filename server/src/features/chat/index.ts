export { registerChat } from './register';
