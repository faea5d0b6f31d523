export * from './camera';
export * from './projection';
export * from './style';
