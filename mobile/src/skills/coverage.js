// Which of a class's skills have been covered, and when.
import { compareText } from '@caderneta/core';
import { readEntries } from '../db/records.js';
import { skillsOfCodes } from './search.js';

/** `[{ kind, date, title, skills }]` for the lessons and assessments that name a skill. */
export const readSkillUses = async (store, classId) =>
  (await Promise.all(['lesson', 'assessment'].map((kind) => readEntries(store, classId, kind))))
    .flat()
    .filter(({ data }) => data?.skills?.length > 0)
    .map(({ kind, data: { date, title = null, skills } }) => ({ kind, date, title, skills }));

function stateOf(uses, today) {
  if (uses.length === 0) return 'left';
  return uses[0].date <= today ? 'covered' : 'planned';
}

/**
 * `[{ code, text, state, lessons, assessments }]` in the school's order, then the codes that it no longer
 * lists. A skill that only a future assessment names is `planned`, not `covered`.
 */
export function coverageOf(component, uses, today) {
  const byCode = new Map(component.skills.map(({ code }) => [code, []]));
  for (const use of [...uses].sort((a, b) => compareText(a.date, b.date))) {
    for (const code of new Set(use.skills)) {
      if (!byCode.has(code)) byCode.set(code, []);
      byCode.get(code).push(use);
    }
  }
  return skillsOfCodes(component, [...byCode.keys()]).map((skill) => {
    const own = byCode.get(skill.code);
    return {
      ...skill,
      state: stateOf(own, today),
      lessons: own.filter(({ kind }) => kind === 'lesson'),
      assessments: own.filter(({ kind }) => kind === 'assessment'),
    };
  });
}
