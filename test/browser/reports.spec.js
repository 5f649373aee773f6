// Reports and Export, offline: on screen, and the files that reach the share sheet.
import { read, utils } from 'xlsx';
import { lessonRecord, marksFor, periodResultRecord } from '../../dev/sample/index.js';
import { LONG_TEXT, rowsOf } from '../reports/support.js';
import { aprilWorld, FRIDAY_NIGHT } from './support/april.js';
import { expectAccessible } from './support/audit.js';
import { expect, test } from './support/fixtures.js';
import { button, goBack, markOf, saveRollCall, shown } from './support/screens.js';

const tab = (page, name) => page.getByRole('tab', { name }).click();
const rowOf = (page, name) => page.getByRole('listitem', { name });
const middleOf = (element) => element.boundingBox().then(({ x, width }) => x + width / 2);
const firstSheet = ({ bytes }) =>
  utils.sheet_to_json(Object.values(read(bytes).Sheets)[0], { header: 1, defval: null });

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime(FRIDAY_NIGHT);
  await app.signIn();
  await app.goOffline();
  await button(page, /· Matemática.*1º ano/).click();
});

test.describe('in English', () => {
  const absences = [{ s2: 'absent' }, { s3: 'justified' }, {}, {}];
  test.use({
    locale: 'en-US',
    world: aprilWorld({
      name: '7º A/B',
      students: 25,
      student: { s1: { name: 'Alice' }, s2: { name: 'Bento' }, s3: { name: 'Cora' }, s25: { name: 'Zeca' } },
      assessments: [{ grades: [7.5] }, { grades: [0, 8] }, {}],
      records: absences.map((marks, n) =>
        lessonRecord({ date: `2026-04-1${n}`, marks: marksFor(25, marks) }),
      ),
    }),
  });

  test('Acceptance 10: a period of 3 assessments and 25 students is shared as an XLS of 25 rows', async ({
    app,
    page,
  }) => {
    await button(page, 'Export').click();
    const file = await app.sharedFile(() => button(page, 'Export XLS').click());
    expect(file.name).toBe('7º A_B-2º trimestre-20260417.xls');
    expect(file.bytes.toString('hex', 0, 8), 'a true Excel 97 file').toBe('d0cf11e0a1b11ae1');
    const [header, ...rows] = firstSheet(file);
    expect(header).toEqual(['Name', 'Prova 1', 'Prova 2', 'Prova 3', 'Attendance %']);
    expect(rows).toHaveLength(25);
    expect(rows.slice(0, 2)).toEqual([
      ['Alice', 7.5, 0, null, 100],
      ['Bento', null, 8, null, 75],
    ]);
    await expectAccessible(page);

    await tab(page, '1º trimestre');
    await expect(shown(page, 'No assessments in this period.')).toBeVisible();
    await expect(button(page, 'Export XLS')).toBeDisabled();
  });

  test('Acceptance 12: absent in 1 of 4 lessons is 75.0%, on screen and on paper', async ({ app, page }) => {
    await button(page, 'Reports').click();
    await expect(rowOf(page, 'Bento;').getByText('75.0%')).toBeInViewport();
    await expect(rowOf(page, 'Cora;')).toHaveAccessibleName(
      'Cora; Attendance: 100.0%; Absent: 0; Justified: 1; Present: 3; Lessons: 4',
    );
    await expect(
      page.getByRole('img', { name: /Week of 06\/04: 98\.7%; Week of 13\/04: 100\.0%/ }),
    ).toBeVisible();

    const lastCell = rowOf(page, 'Zeca;').getByText('4', { exact: true }).last();
    await lastCell.scrollIntoViewIfNeeded();
    const title = page.getByText('Lessons', { exact: true });
    await expect(title).toBeInViewport();
    await expect(page.getByText('Zeca', { exact: true }).first()).toBeInViewport();
    await expect.poll(async () => (await middleOf(title)) - (await middleOf(lastCell))).toBeCloseTo(0, 0);

    const pdf = await app.sharedPdf(() => button(page, 'Share as PDF').click());
    expect(pdf.name).toBe('Attendance-7º A_B Matemática-2º trimestre-20260417.pdf');
    expect(rowsOf(pdf, 'Bento')[0].at(-1)).toBe('75.0%');
    expect(pdf.html).not.toContain('not yet synced');
  });
});

test.describe('with grades', () => {
  test.use({
    world: aprilWorld({
      student: { s3: { name: 'Rodrigo Prates', socialName: 'Cecília Prates' } },
      assessments: [
        { date: '2026-04-06', grades: [5.8, 4, 3] },
        { date: '2026-04-14', grades: [6.1, null, 5] },
      ],
      records: [
        lessonRecord({ date: '2026-04-06', content: '<b>x</b> & y', skills: ['EX-01'], marks: marksFor(4) }),
        periodResultRecord({
          periodId: 'p2',
          studentId: 's3',
          computed: 4,
          override: 6,
          overrideNote: 'Decisão do conselho',
        }),
      ],
    }),
  });

  test('each report shows a roll call not yet sent, and follows her dates', async ({ app, page }) => {
    const sharePdf = () => app.sharedPdf(() => button(page, 'Compartilhar PDF').click());
    await button(page, 'Chamada').click();
    await markOf(page, 'Davi Schneider', 'Falta').click();
    await saveRollCall(page);
    await button(page, 'Relatórios').click();
    await expect(rowOf(page, 'Davi')).toHaveAccessibleName(/abaixo do mínimo/);
    await expect(shown(page, /^Inclui registros/)).toBeVisible();
    await expectAccessible(page);

    await tab(page, 'Aproveitamento');
    await expect(rowOf(page, 'Alice')).toHaveAccessibleName(/Resultado: 6,0; Prova 1 · 06\/04: 5,8/);
    await expect(rowOf(page, 'Bernardo')).toHaveAccessibleName(/Resultado: 4,0, incompleto, abaixo da média/);
    await expect(shown(page, 'Abaixo da média: 1 de 3')).toBeVisible();
    await expect(shown(page, 'Decisão do conselho')).toBeVisible();
    await expect(shown(page, /nomes civis/)).toBeInViewport();
    expect((await sharePdf()).html).toContain('Decisão do conselho');

    await tab(page, 'Conselho');
    await expect(shown(page, /nomes civis/)).toBeHidden();
    await button(page, /Bernardo/).click();
    await expect(page.getByRole('heading', { name: 'Bernardo Klein' })).toBeVisible();
    await goBack(page);
    await expect(rowOf(page, 'Bernardo')).toHaveAccessibleName(/Avisos: Resultado parcial 4,0/);
    expect(rowsOf(await sharePdf(), 'Bernardo')[0].at(-1)).toMatch(/^Abaixo da média/);

    await tab(page, 'Aulas');
    await expect(shown(page, '<b>x</b> & y')).toBeVisible();
    await expect(shown(page, 'Habilidades: EX-01')).toBeVisible();
    expect((await sharePdf()).html).toContain('ainda não sincronizados');

    async function pick(end, day) {
      await button(page, end).click();
      await button(page.getByRole('dialog'), new RegExp(`, ${day} de abril,`)).click();
    }
    await page.getByRole('combobox', { name: 'Período' }).selectOption({ label: 'Escolher datas' });
    await pick('Até 17/04', 6);
    await expect(shown(page, 'Aulas dadas: 1 · Aulas previstas: 10')).toBeVisible();
    expect((await sharePdf()).html).toContain('01/04/2026 a 06/04/2026');
    await pick('De 01/04', 9);
    await expect(button(page, 'Até 09/04')).toBeVisible();
    await expect(shown(page, 'Nenhuma aula registrada nestas datas.')).toBeVisible();
    await expect(button(page, 'Compartilhar PDF')).toBeDisabled();

    await page.setViewportSize({ width: 320, height: 568 });
    const lineCount = (tabs) => new Set(tabs.map((each) => each.getBoundingClientRect().top)).size;
    await expect.poll(() => page.getByRole('tab').evaluateAll(lineCount)).toBe(1);
  });
});

test.describe('with descriptive texts', () => {
  const texts = [1, 2, 3, 4].map((n) => `${n}${LONG_TEXT.slice(1)}`);
  test.use({ world: aprilWorld({ rule: { form: 'descriptive' }, assessments: [{ grades: texts }] }) });

  // Without Node's Buffer, as on a phone, the library writes its bytes in another way.
  test('2,000 characters with accents and emoji are whole on screen and in the XLS', async ({
    app,
    page,
  }) => {
    await button(page, 'Relatórios').click();
    await tab(page, 'Aproveitamento');
    await expect(shown(page, texts[0])).toBeVisible();
    await goBack(page);
    await button(page, 'Exportar').click();
    const [, ...rows] = firstSheet(await app.sharedFile(() => button(page, 'Exportar XLS').click()));
    expect(rows.map((cells) => cells[1])).toEqual(texts);
  });
});
