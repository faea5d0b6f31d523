export { isNotHidden } from './visibility';
