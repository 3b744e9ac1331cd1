export { hideMessage } from './hiding';
export { removeMessages } from './messages';
export { registerChat } from './register';
