export { LoggingNotice } from './logging-notice';
export { getPhonePlacement } from './phone-placement';
