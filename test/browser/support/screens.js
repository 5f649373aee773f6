// Ways of finding things on the app's screens, and the steps that many specs share.

/** By its whole name, or by a pattern. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** The screens under the top one stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export const markOf = (page, student, mark) =>
  page
    .getByRole('radiogroup', { name: student, exact: true })
    .getByRole('radio', { name: mark, exact: true });

export const goBack = (page) => button(page, /^(Voltar|Back)$/).click();

/** From Classes. */
export async function openRollCall(page, className = 'Turma 101') {
  await button(page, new RegExp(`^${className} · .*ano`)).click();
  await button(page, /^(Chamada|Roll call)$/).click();
}

/** Saves the open roll call, and waits for the class's home. */
export async function saveRollCall(page) {
  await button(page, /^(Salvar|Save)$/).click();
  await button(page, /^(Linha do tempo|Timeline)$/).waitFor();
}

/** In a form, picks a day of the month that its calendar opens on, such as '14 de abril'. */
export async function pickDate(page, day) {
  await button(page, /^Dat[ae]:/).click();
  await button(page.getByRole('dialog'), new RegExp(`, ${day},`)).click();
}
