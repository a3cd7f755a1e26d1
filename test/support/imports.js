import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

export const importFixture = (name) =>
  readFileSync(new URL(`../../server/features/imports/fixtures/${name}`, import.meta.url));

/** A new building, with the ways to import into it and to see what came of it. */
export async function newImportBuilding(t) {
  const { id } = await t.createBuilding();
  const send =
    (path) =>
    (content, options = {}) =>
      t.staff.upload(`/buildings/${id}/${path}`, { name: 'lots.csv', content }, { options: JSON.stringify(options) });
  const [sendPreview, commit] = [send('import/preview'), send('import')];
  const detailsOf = async (list, path) =>
    Promise.all((await t.staff.ok.get(list)).items.map((item) => t.staff.ok.get(`${path}/${item.id}`)));

  async function preview(content, options) {
    const { status, body } = await sendPreview(content, options);
    assert.equal(status, 200, JSON.stringify(body));
    return body;
  }

  /** Previews and confirms, as the page does, and checks that the one did what the other said. */
  async function run(content, options = {}) {
    const shown = await preview(content, options);
    assert.deepEqual(shown.problems, []);
    const { status, body } = await commit(content, { ...options, seen: { plan: shown.plan } });
    assert.equal(status, 200, JSON.stringify(body));
    const { id: importId, ...counts } = body;
    assert.deepEqual({ ...shown, ...counts }, { ...shown, invitations: options.invite ? shown.invitations : 0 });
    return { ...shown, id: importId };
  }

  return {
    id,
    sendPreview,
    preview,
    commit,
    run,
    undo: ({ id: importId }) => t.staff.post(`/imports/${importId}/undo`),
    history: async () => (await t.staff.ok.get(`/buildings/${id}/imports`)).items,
    lots: () => detailsOf(`/buildings/${id}/lots`, '/staff/lots'),
    /** By name. */
    owners: () => detailsOf(`/owner-accounts?buildingId=${id}`, '/owner-accounts'),
  };
}

/** Findings as `[row, code]`. */
export const codesOf = (findings) => findings.map(({ row, code }) => [row, code]);
