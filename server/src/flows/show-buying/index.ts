export { registerShowBuying } from './register';
