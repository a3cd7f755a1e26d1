import { useState } from 'react';
import { newId } from '#src/utils/ids';
import { openPage } from '#src/utils/navigation';

/** @import { PageLink, PageName } from '#src/utils/pageParams' */

/**
 * What an earlier sending saved, how to correct it, and the page where that is done.
 * @typedef {(saved: any, id: string) => { summary: string, advice: string, page?: { [Name in PageName]: PageLink<Name> }[PageName] }} SavedWords
 */

/**
 * The id of the record that a form creates, so that sending twice makes one, and the form's `describeSaved`. Whoever
 * goes to correct that record finds the form as they left it, ready to make a new one.
 * @param {SavedWords} [wordsFor]
 */
export function useCreation(wordsFor) {
  const [id, setId] = useState(newId);
  /** @type {import('#src/components/page/ErrorBanner').DescribeSaved | undefined} */
  const describeSaved =
    wordsFor &&
    ((saved) => {
      const { page, ...words } = wordsFor(saved, id);
      const open = () => {
        setId(newId());
        openPage(.../** @type {PageLink<'Home'>} */ (page));
      };
      return { ...words, onOpen: page && open };
    });
  return { id, describeSaved };
}
