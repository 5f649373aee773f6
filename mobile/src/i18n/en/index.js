// One file of texts for each area of the app.
export * from './account.js';
export * from './attendance.js';
export * from './classes.js';
export * from './common.js';
export * from './grades.js';
export * from './locale.js';
export * from './month.js';
export * from './outbox.js';
export * from './periods.js';
export * from './problems.js';
export * from './reports.js';
export * from './reuse.js';
export * from './students.js';
export * from './timeline.js';
export * from './today.js';
