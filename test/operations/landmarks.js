import { createHash } from 'node:crypto';

const LISTS = {
  '/lots': ['id', 'number', 'shares'],
  '/calls': ['id', 'amountCents', 'dueDate'],
  '/payments': ['id', 'callId', 'amountCents', 'status'],
  '/incidents': ['id', 'description', 'status'],
  '/documents': ['id', 'title'],
};

/** What an owner sees of their data, in terms that no later release may change. */
export async function readLandmarks(owner) {
  const landmarks = { files: [] };
  for (const [path, fields] of Object.entries(LISTS)) {
    const { items } = await owner.ok.get(`${path}?limit=200`);
    landmarks[path] = items.map((item) => fields.map((field) => item[field])).sort();
  }
  for (const [id] of landmarks['/documents']) {
    const content = await owner.ok.get(`/documents/${id}/file`);
    landmarks.files.push(createHash('sha256').update(content).digest('hex'));
  }
  return landmarks;
}

/** Each owner's balance as staff see it, since 2.0.0. */
export async function readAccountLandmarks(staff) {
  const balances = {};
  for (const building of (await staff.ok.get('/buildings')).items) {
    const { items } = await staff.ok.get(`/owner-accounts?buildingId=${building.id}&limit=200`);
    for (const { id } of items) {
      const { reference, balanceCents } = await staff.ok.get(`/owner-accounts/${id}`);
      balances[reference] = balanceCents;
    }
  }
  return balances;
}
