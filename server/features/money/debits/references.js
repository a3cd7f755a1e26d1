/** @param {string} id @param {number} length */
export const shortId = (id, length) => id.replaceAll('-', '').slice(-length).toUpperCase();

/** It comes back on the statement with a returned debit. @param {{ id: string }} debit */
export const endToEndIdOf = ({ id }) => `PRL${shortId(id, 16)}`;
