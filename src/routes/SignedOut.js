import { useEffect, useState } from 'react';
import SignInPage from '#src/pages/SignIn/SignInPage';
import { onBackButton } from '#src/utils/device/input/backButton';
import { forgetLink } from '#src/utils/device/runtime/links';
import { LoadedPage } from './OnDemandPage';
import { invitationIn, isPrivacyLink } from './signedOutLinks';
import { SIGNED_OUT_PAGES } from './signedOutPages';

/**
 * Sign-in, and the two pages that it opens.
 * @param {object} props
 * @param {string | null} props.link
 * @param {unknown} props.startError
 * @param {() => void} props.onStart A sign-in has begun, and carries the link's invitation.
 * @param {() => void} props.onLinkRead
 */
export function SignedOut({ link, startError, onStart, onLinkRead }) {
  const [opened, setOpened] = useState(/** @type {keyof typeof SIGNED_OUT_PAGES | null} */ (null));
  const page = isPrivacyLink(link) ? 'privacy' : opened;
  const invitation = invitationIn(link);

  function goBack() {
    setOpened(null);
    if (!isPrivacyLink(link)) return;
    forgetLink();
    onLinkRead();
  }
  useEffect(() => (page ? onBackButton(goBack) : undefined));

  if (page)
    return (
      <LoadedPage key={page} load={SIGNED_OUT_PAGES[page]} invitation={invitation} onStart={onStart} onBack={goBack} />
    );
  return <SignInPage invitation={invitation} startError={startError} onStart={onStart} onOpen={setOpened} />;
}
