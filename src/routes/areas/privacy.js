/** @type {import('.').Area} */
export default { screens: [] };
