/** @type {import('#server/features/index.js').Feature} */
export default { routes: [] };
