import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Note } from '#src/components/basics/Note';

const FIRST_SHOWN = 10;
const STEP = 50;

/**
 * The rows of a list that may be as long as the file, a few at a time.
 * @template Item
 * @param {object} props
 * @param {{ items: Item[], count: number }} props.list
 * @param {string} props.name Tells its button from those of the page's other lists.
 * @param {(item: Item, index: number) => import('react').ReactNode} props.children
 */
export function Excerpt({ list: { items, count }, name, children }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {shown < items.length && (
        <Button
          variant="quiet"
          label={t('common.showMore')}
          spokenLabel={`${t('common.showMore')}, ${name}`}
          onPress={() => setShown(shown + STEP)}
        />
      )}
      {shown >= items.length && count > items.length && (
        <Note text={t('imports.andMore', { count: count - items.length })} />
      )}
    </>
  );
}
