import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '#src/components/basics/Button';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { selectUnsentCount } from '#src/redux/slices';
import { useAppDispatch } from '#src/redux/store';
import { endSession } from '#src/redux/users/signOut';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const [isAsking, setIsAsking] = useState(false);
  const signOut = () => dispatch(endSession('signedOut'));

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('profile.signOut')}
        onPress={() => (unsentCount > 0 ? setIsAsking(true) : signOut())}
      />
      <ConfirmSheet
        isOpen={isAsking && unsentCount > 0}
        isDestructive
        worksOffline
        title={t('profile.signOutTitle')}
        message={t('profile.unsent', { count: unsentCount })}
        confirmLabel={t('profile.signOutAnyway')}
        cancelLabel={t('profile.staySignedIn')}
        onConfirm={signOut}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
