/** What Sign-in opens, fetched on demand. */
export const SIGNED_OUT_PAGES = {
  code: () => import('#src/pages/EmailSignIn/EmailSignInPage'),
  privacy: () => import('#src/pages/Privacy/PublicPrivacyPage'),
};
