export * from './abusive-language';
