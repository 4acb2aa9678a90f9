export * from './arrows';
export * from './camera';
