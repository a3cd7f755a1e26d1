import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectUser } from '#src/redux/users/session';
import { onSessionEnd } from '#src/redux/users/signOut';
import { forgetLink, watchLinks } from '#src/utils/device/runtime/links';
import { loadNavigator } from './loadNavigator';
import { LoadedPage } from './OnDemandPage';
import { SignedOut } from './SignedOut';
import { invitationIn, isPrivacyLink } from './signedOutLinks';

/**
 * Sign-in for nobody, the account's own pages for somebody. A link opened while signed out is followed after sign-in.
 * @param {{ signInError: unknown }} props
 */
export function Gate({ signInError }) {
  const user = useSelector(selectUser);
  const [link, setLink] = useState(/** @type {string | null | undefined} */ (undefined));
  const [startError, setStartError] = useState(signInError);
  const [spentInvitation, setSpentInvitation] = useState(/** @type {string | undefined} */ (undefined));

  useEffect(() => watchLinks(setLink), []);
  useEffect(
    () =>
      onSessionEnd(({ reason }) => {
        setStartError(null);
        // The policy would take the place of Sign-in, and of its word on why the session ended.
        if (reason === 'expired') return setLink((last) => (isPrivacyLink(last ?? null) ? null : last));
        setLink(null);
        return forgetLink();
      }),
    [],
  );

  if (link === undefined) return null;
  const invitation = invitationIn(link);
  if (!user)
    return (
      <SignedOut
        link={link}
        startError={startError}
        onStart={() => setSpentInvitation(invitation)}
        onLinkRead={() => setLink(null)}
      />
    );

  // The sign-in that carried an invitation has already accepted it.
  const firstLink = invitation && invitation === spentInvitation ? null : link;
  return <LoadedPage key={`${user.id} ${user.role}`} load={loadNavigator} role={user.role} firstLink={firstLink} />;
}
