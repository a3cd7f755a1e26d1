import { prepareSignIn, readSignInReturn } from '#src/utils/pkce';

const STORAGE_KEY = 'copro.signIn';
const RETURN_PATH = '/app/auth';
const HOME_PATH = '/app/';

/**
 * Leaves for the provider. The page that comes back finishes with `resumeSignIn`.
 * @param {import('#src/utils/pkce').SignInRequest} request
 */
export async function openSignIn(request) {
  const { origin, pathname, search } = window.location;
  const { url, secrets } = await prepareSignIn(request, origin + RETURN_PATH);
  // An invitation is accepted by this very sign-in, so there is no going back to its page.
  const wantedPath = request.invitation ? HOME_PATH : pathname + search;
  const saved = { ...secrets, wantedPath, startPath: pathname + search };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(saved));
  window.location.assign(url);
  return null;
}

/** If the page was loaded by a return from the provider, puts back the address first asked for and gives the proof. */
export function resumeSignIn() {
  const { pathname, href } = window.location;
  if (pathname !== RETURN_PATH) return null;
  const saved = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null');
  sessionStorage.removeItem(STORAGE_KEY);
  window.history.replaceState(null, '', saved?.startPath ?? HOME_PATH);
  const proof = readSignInReturn(href, saved);
  window.history.replaceState(null, '', saved.wantedPath);
  return proof;
}
