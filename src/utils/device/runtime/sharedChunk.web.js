/** @type {Promise<void> | undefined} */
let loading;

/**
 * Metro gathers what on-demand pages share into one chunk, and would load it before Home. The build names it in a
 * meta tag instead (scripts/web/page.js), and it is fetched here with the first page that needs it.
 */
export function loadSharedChunk() {
  const src = document.querySelector('meta[name=shared-chunk]')?.getAttribute('content');
  loading ??= new Promise((resolve, reject) => {
    if (!src) return resolve();
    const onerror = () => {
      loading = undefined;
      reject(new Error(`Could not load ${src}`));
    };
    return document.head.append(
      Object.assign(document.createElement('script'), { src, onload: () => resolve(), onerror }),
    );
  });
  return loading;
}
