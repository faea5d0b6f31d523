export { PresenceReporter } from './presence-reporter';
export { ShareLocationSetting } from './share-location-setting';
