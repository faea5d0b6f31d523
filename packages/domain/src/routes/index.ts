export * from './fastest-effort';
export * from './location-fix';
export { computeRouteDistanceM } from './route-distance';
export * from './splits';
