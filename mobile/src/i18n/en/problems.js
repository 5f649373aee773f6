// The rules already word each problem in English, for the server's answers.
import { describeProblem, PROBLEM_CODES } from '@caderneta/core';

const placeholders = new Proxy({}, { get: (_, name) => `{{${name}}}` });

export const problems = {
  ...Object.fromEntries(PROBLEM_CODES.map((code) => [code, describeProblem({ code, params: placeholders })])),
  refusedBecause: 'The school system answered: {{reason}}',
  refusedAsClosed: 'The school system answered: {{reason}}',
};
