// Module hooks that let Node load code written for a bundler: imports with no extension, in a package with no "type".

export async function resolve(specifier, context, next) {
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
