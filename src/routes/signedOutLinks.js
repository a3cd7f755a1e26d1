/** The token of an invitation's link. */
export const invitationIn = (/** @type {string | null} */ url) => url?.match(/\/invitation\/([\w-]+)/)?.[1];

/** The one page that opens without an account. */
export const isPrivacyLink = (/** @type {string | null} */ url) => /\/privacy\/?([?#]|$)/.test(url ?? '');
