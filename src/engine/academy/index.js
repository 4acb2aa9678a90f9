export * from './goals';
export * from './hintPlan';
export * from './lessons';
export * from './roundSetup';
export * from './scoring';
