// A class's records, kept current. One read serves every report, so a change of tab or dates waits for nothing.
import { KINDS } from '@caderneta/core';
import { useRead } from '../data/reads.js';
import { readRecords } from './records.js';

export const useRecords = (classId) =>
  useRead(['report records', classId], { topics: KINDS, classId }, (store) => readRecords(store, classId));
