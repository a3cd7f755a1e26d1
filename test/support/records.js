const DAY_MS = 86_400_000;

/** What people do type, and what a careless page, query or file would act on. */
export const AWKWARD_TEXT = `<script>alert("x")</script> l'été; a,b \\n &amp; {{x}} 🏠👩🏽‍🔧\nsecond line`;

export const pdfFile = (name = 'Relevé été.pdf', words = 'sample') => ({
  name,
  type: 'application/pdf',
  content: Buffer.from(`%PDF-1.4\n% ${words}\n%%EOF\n`),
});

export const tenantFields = (fields) => ({
  firstName: 'Léa',
  lastName: 'Exemple',
  phone: '06 12 34 56 78',
  leaseStart: '2024-09-01',
  ...fields,
});

export const contactFields = (fields) => ({
  category: 'caretaker',
  label: 'Loge de la gardienne',
  phone: '01 99 00 12 34',
  ...fields,
});

/** A meeting in 30 days on the test portal's clock. */
export const meetingFields = ({ clock }, buildingId, fields) => ({
  buildingId,
  kind: 'ordinary',
  startsAt: new Date(clock.now().getTime() + 30 * DAY_MS).toISOString(),
  location: 'Salle des fêtes',
  agenda: ['Approbation des comptes', 'Vote du budget'],
  ...fields,
});

/** The notices that point at one record, oldest first. */
export async function noticesAbout(client, targetId) {
  const { items } = await client.ok.get('/notifications?limit=200');
  return items.filter((notice) => notice.targetId === targetId).reverse();
}

/** Follows `next` to the end, two items at a time. */
export async function readAllPages(client, path, cursor) {
  const paging = new URLSearchParams({ limit: 2, ...(cursor && { cursor }) });
  const { items, next } = await client.ok.get(`${path}${path.includes('?') ? '&' : '?'}${paging}`);
  return next ? [...items, ...(await readAllPages(client, path, next))] : items;
}
