export { AccountLayout as default } from '../../shell/account-layout';

export const unstable_settings = { anchor: '(tabs)' };
