export * from './academy';
export * from './circleMap';
export * from './cube';
export * from './projection';
export * from './recognition';
export * from './solver';
