export * from './fastest-effort';
export * from './gpx-export';
export * from './location-fix';
export * from './outdoor-activity';
export { computeRouteDistanceM } from './route-distance';
export * from './route-recorder';
export * from './signal';
export * from './speed';
export * from './splits';
