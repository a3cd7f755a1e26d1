// Module hooks that let Node load code written for a bundler: imports from `#src` or with no extension, and packages
// with no "type".

const SRC = new URL('../../src/', import.meta.url).href;

export async function resolve(written, context, next) {
  const specifier = written.replace(/^#src\//, SRC);
  for (const ending of ['', '.js']) {
    try {
      return await next(specifier + ending, context);
    } catch (error) {
      if (!['ERR_MODULE_NOT_FOUND', 'ERR_UNSUPPORTED_DIR_IMPORT'].includes(error.code)) throw error;
    }
  }
  return next(`${specifier}/index.js`, context);
}

export const load = (url, context, next) =>
  next(url, url.includes('/@rocket.chat/') ? { ...context, format: 'module' } : context);
