export { authorizePublication } from './publication';
