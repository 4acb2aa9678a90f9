export * from './mapGeometry';
export * from './mapMotion';
