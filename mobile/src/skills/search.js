// Finding a curriculum skill by its code or its words, whatever the accents, case and punctuation.
import { foldText } from '@caderneta/core';

const wordsOf = (text) => foldText(text).match(/[a-z0-9]+/g) ?? [];

/** Those that hold every word of `query`. A code is found with or without its hyphens. */
export function searchSkills(skills, query) {
  const wanted = wordsOf(query);
  if (wanted.length === 0) return skills;
  return skills.filter(({ code, text }) => {
    const words = `${wordsOf(code).join('')} ${foldText(text ?? '')}`;
    return wanted.every((word) => words.includes(word));
  });
}

/** The skills of these codes. One that the school no longer lists stays, with a null `text`. */
export const skillsOfCodes = (component, codes) =>
  [...new Set(codes)].map(
    (code) => component.skills.find((skill) => skill.code === code) ?? { code, text: null },
  );

/** Every skill that she can tick, those of `codes` first. */
export const skillsToOffer = (component, codes) => [
  ...skillsOfCodes(component, codes),
  ...component.skills.filter(({ code }) => !codes.includes(code)),
];
