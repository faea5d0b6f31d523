export { InboxButton } from './inbox-button';
export { useOfferPush } from './permission';
export { PushTokenRegistration, PushTokenRevocation } from './push-token-sync';
