export { isSuspended } from './suspension';
export { isNotHidden, isNotSuspended } from './visibility';
