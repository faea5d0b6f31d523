export { InboxButton } from './inbox-button';
export { useNotificationPermission, useOfferPush, useRequestPermission } from './permission';
export { PushTokenRegistration, PushTokenRevocation } from './push-token-sync';
