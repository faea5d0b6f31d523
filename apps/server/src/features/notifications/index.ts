export { notifyUsers, type Recipient } from './notify-users';
