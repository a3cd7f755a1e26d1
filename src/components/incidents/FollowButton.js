import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { showErrorToast, showToast } from '#src/components/basics/Toast';
import { useSetFollowingMutation } from '#src/redux/incidents/sharedIncidents';
import { useIsOnline } from '#src/redux/offline/connection';
import { codeOf } from '#src/utils/errors';

/**
 * "Moi aussi", or the way to take it back.
 * @param {{ incident: { id: string, isFollowing: boolean }, isCompact?: boolean, onFollowed?: () => void }} props
 */
export function FollowButton({ incident: { id, isFollowing }, isCompact, onFollowed }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [setFollowing, { isLoading }] = useSetFollowingMutation();

  async function toggle() {
    const send = () => setFollowing({ id, isFollowing: !isFollowing }).unwrap();
    // A lost reply is not left to the person: the button turns into its opposite, so trying again would undo it.
    await send().catch((error) => (codeOf(error) === 'unanswered' ? send() : Promise.reject(error)));
    showToast(t(isFollowing ? 'incidents.shared.unfollowed' : 'incidents.shared.nowFollowing'));
    if (!isFollowing) onFollowed?.();
  }

  return (
    <Button
      isCompact={isCompact}
      variant={isFollowing ? 'secondary' : 'primary'}
      label={t(isFollowing ? 'incidents.shared.unfollow' : 'incidents.shared.follow')}
      isBusy={isLoading}
      disabled={!isOnline}
      onPress={() => toggle().catch(showErrorToast)}
    />
  );
}
