// Stores a database of the current format beside this file. Run it once after adding a migration.
import { copyFileSync } from 'node:fs';
import { MIGRATIONS } from '../../../mobile/src/db/database.js';
import { writeDraft } from '../../../mobile/src/db/drafts.js';
import { openScene } from '../scene.js';
import { STORED } from './content.js';

const { school, newPhone, close } = await openScene({ world: STORED.world });
try {
  const phone = await newPhone();
  const [mine, theirs] = STORED.conflict;
  await phone.save(mine, STORED.rejected);
  school.officeEdit(theirs);
  school.refuse(STORED.rejected);
  await phone.sync();

  phone.goOffline();
  await phone.save(...STORED.pending);
  await writeDraft(phone.store, STORED.draft, STORED.draft.body);
  await phone.restart(() =>
    copyFileSync(phone.file, new URL(`${MIGRATIONS.length}.sqlite`, import.meta.url)),
  );
} finally {
  await close();
}
