import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile, readAllPages } from '#test/support/records.js';
import { NEWEST_SEARCHED_FIRST } from './queries.js';

const t = await startTestPortal();
after(() => t.stop());

test('a search of the whole firm finds every match in order, among the newest documents and beyond', async () => {
  const { buildingId } = await t.createLot();
  await t.staff.ok.upload(`/documents?buildingId=${buildingId}&title=Plan`, pdfFile());
  const count = NEWEST_SEARCHED_FIRST + 400;
  await sql`
    insert into documents (id, building_id, title, kind, audience, heading, dated_on, published_at, file_key, file_name,
      content_type, size_bytes)
    select gen_random_uuid(), building_id, case when n % 20 = 0 then 'Relevé ' else 'Devis ' end || n, kind, audience,
      heading, dated_on - n / 3, published_at - make_interval(hours => n), file_key, file_name, content_type, size_bytes
    from documents, generate_series(1, ${count}::int) as n`.execute(t.db);
  const titlesOf = async (query) => (await readAllPages(t.staff, `/documents?${query}`)).map(({ title }) => title);

  const statements = Array.from({ length: count / 20 }, (_, index) => `Relevé ${(index + 1) * 20}`);
  assert.deepEqual(await titlesOf('q=releve'), statements);
  assert.deepEqual(await titlesOf('q=releve&order=datedOn'), statements);
  assert.deepEqual(await titlesOf(`q=releve&buildingId=${buildingId}`), statements);
  assert.deepEqual(await titlesOf(`q=devis ${count - 1}`), [`Devis ${count - 1}`]);
  assert.deepEqual(await titlesOf('q=introuvable'), []);
});
