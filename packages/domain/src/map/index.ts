export * from './bounds';
export * from './camera';
export * from './cities';
export * from './clusters';
export * from './markers';
export * from './projection';
export * from './route-path';
export * from './style';
