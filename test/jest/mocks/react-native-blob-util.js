import { device } from '#test/jest/device.js';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';

function read(path) {
  if (!device.files.has(path)) throw new Error(`No such file '${path}'`);
  return device.files.get(path);
}

const pathsUnder = (path) => [...device.files.keys()].filter((file) => file === path || file.startsWith(`${path}/`));
const open = async (path) => void device.openedFiles.push({ name: path.split('/').at(-1), buffer: read(path) });

function formOf(parts) {
  const form = new FormData();
  for (const { name, filename, type, data } of parts) {
    if (filename) form.append(name, new Blob([read(data.slice(FILE_PREFIX.length))], { type }), filename);
    else form.append(name, data);
  }
  return form;
}

/** Like the library, writes the body to `path` whatever the status, and sets the multipart boundary itself. */
async function transfer({ path }, method, url, { 'Content-Type': _multipart, ...headers } = {}, parts) {
  const response = await fetch(url, { method, headers, body: parts && formOf(parts) });
  const body = Buffer.from(await response.arrayBuffer());
  if (path) device.files.set(path, body);
  const info = { status: response.status, headers: Object.fromEntries(response.headers) };
  return { info: () => info, text: () => body.toString(), path: () => path };
}

const config = (options) => ({
  fetch(...request) {
    const task = transfer(options, ...request);
    return Object.assign(task, { progress: () => task, uploadProgress: () => task });
  },
});

export default {
  config,
  wrap: (path) => FILE_PREFIX + path,
  ios: { openDocument: open },
  android: { actionViewIntent: open },
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    exists: async (path) => pathsUnder(path).length > 0,
    readFile: async (path, encoding) => read(path).toString(encoding),
    unlink: async (path) => pathsUnder(path).forEach((file) => device.files.delete(file)),
  },
};
