import Download from 'lucide-react-native/icons/download';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { useIsInSheet } from '#src/components/sheets/Sheet';
import { useOpenFileMutation } from '#src/redux/files';
import { useIsOnline } from '#src/redux/offline/connection';

/**
 * Fetches a file that the server makes on demand. A failure is shown in place, since a sheet would hide a toast.
 * @param {{ path: string, fileName: string, isLarge?: boolean, onFailure?: () => void } & Omit<Parameters<typeof Button>[0], 'onPress'>} props
 */
export function DownloadButton({ path, fileName, isLarge, onFailure, ...button }) {
  const isOnline = useIsOnline();
  const isOverSheet = useIsInSheet();
  const [openFile, { isLoading, error }] = useOpenFileMutation();
  return (
    <Group gap="s">
      <Button
        variant="secondary"
        icon={Download}
        isBusy={isLoading}
        disabled={!isOnline}
        onPress={async () => {
          const outcome = await openFile({ path, fileName, isOverSheet, isLarge });
          if (outcome.error) onFailure?.();
        }}
        {...button}
      />
      <ErrorBanner error={error} />
    </Group>
  );
}
