// Invented data: the lifelike sample world, and builders for small exact ones.
export {
  assessmentId,
  assessmentRecord,
  lessonRecord,
  marksFor,
  periodResultRecord,
  resultRecord,
} from './records.js';
export { createRandom } from './random.js';
export { sampleWorld } from './sampleWorld.js';
export { smallWorld } from './smallWorld.js';
export { PASSWORD, referenceOf } from './world.js';
