// A class's name in a list that crosses classes: as short as it can be without passing for another of hers.
import { dotted } from '../i18n/format.js';

/** She may teach two components to one Turma 71, or have a Turma 71 in each of two schools. */
export function shortClassName({ id, name, component, school }, classes) {
  const namesakes = classes.filter((other) => other.name === name && other.id !== id);
  return dotted(
    name,
    namesakes.some((other) => other.school.id === school.id) && component.name,
    namesakes.some((other) => other.school.id !== school.id) && school.name,
  );
}
