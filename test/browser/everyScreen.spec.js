// Opens every route that the app has, on the sample data and a small phone. A new route is covered by being there.
import { readdirSync } from 'node:fs';
import { localDate } from '@caderneta/core';
import { sampleWorld } from '../../dev/sample/index.js';
import { expectAccessible, expectWorded } from './support/audit.js';
import { expect, test } from './support/fixtures.js';

const CLASS = 'turma-82';

const routes = readdirSync('mobile/app/(teacher)', { recursive: true })
  .filter((file) => file.endsWith('.jsx') && !file.includes('_layout'))
  .map((file) => file.replace(/(\/index)?\.jsx$/, ''));

function pathsIn(world) {
  const { id, periodId } = world.records.find(
    ({ classId, kind, data }) => classId === CLASS && kind === 'assessment' && data.periodId === 'p2',
  ).data;
  const params = { classId: CLASS, studentId: 's1', assessmentId: id };
  return routes.map(
    (route) => `/${route.replace(/\[(\w+)\]/g, (_, name) => params[name])}?periodId=${periodId}`,
  );
}

async function expectFinished(page, locale) {
  await expect(page.getByRole('main')).toHaveText(/\p{L}/u);
  await expect(page.getByRole('progressbar', { name: /^(Carregando|Loading)$/ })).toHaveCount(0);
  await expectWorded(page);
  // What axe looks at does not depend on the language, and it is slow.
  if (locale === 'pt-BR') await expectAccessible(page);
}

test.use({
  world: sampleWorld(localDate()),
  viewport: { width: 320, height: 640 },
});

for (const locale of ['pt-BR', 'en-US']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('every screen opens, fully worded and accessible', async ({ app, page, world }) => {
      test.setTimeout(400_000);
      await app.open();
      await expectFinished(page, locale);
      await app.signIn();
      for (const path of pathsIn(world)) {
        await app.open(path);
        await expectFinished(page, locale);
      }
    });
  });
}
