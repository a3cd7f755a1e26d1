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
