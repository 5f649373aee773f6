// What a rejected answer says: readable text, and a code with its params for translation.
import { describeProblem } from '@caderneta/core';

export const rejectionOf = (problem, reason) => ({ reason: reason || describeProblem(problem), ...problem });
