import { useState } from 'react';
import { showErrorToast } from '#src/components/basics/Toast';
import { useOpenFileMutation } from '#src/redux/files';

/** Downloads a file of the API and opens it (saves it, in a browser). A failure is shown as a toast. */
export function useOpenFile() {
  const [download, { isLoading }] = useOpenFileMutation();
  const [progress, setProgress] = useState(0);

  /** @param {{ path: string, fileName: string }} file */
  const openFile = async ({ path, fileName }) => {
    // Its button is not disabled meanwhile, which would lose the keyboard's focus.
    if (isLoading) return;
    setProgress(0);
    const { error } = await download({ path, fileName, onProgress: setProgress });
    if (error) showErrorToast(error);
  };
  return { openFile, isOpening: isLoading, progress };
}
