const SHARED_CHUNK_TAG = /<script src="([^"]*\/__common-[^"]*)"[^>]*><\/script>/;

/**
 * Adjusts the page that Expo exports: the fonts start loading at once, and the code that on-demand pages share is
 * left for src/utils/sharedChunk.web.js to fetch after Home.
 * @param {string} html
 * @param {string[]} fontUrls
 */
export function finishPage(html, fontUrls) {
  const sharedChunk = html.match(SHARED_CHUNK_TAG)?.[1];
  if (!sharedChunk) throw new Error('The exported page names no shared chunk: check how Expo splits the bundle.');
  const head = [
    `<meta name="shared-chunk" content="${sharedChunk}" />`,
    ...fontUrls.map((url) => `<link rel="preload" as="font" href="${url}" crossorigin />`),
  ];
  return html.replace(SHARED_CHUNK_TAG, '').replace('</head>', `${head.join('')}</head>`);
}

/**
 * The scripts that a browser runs before it can show anything.
 * @param {string} html
 */
export const startUpScriptsOf = (html) => [...html.matchAll(/<script src="([^"]+)"/g)].map(([, url]) => url);
