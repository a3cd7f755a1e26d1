import { useState } from 'react';
import { currentOf } from '#src/utils/errors';

/**
 * For an action that depends on a record's state. What was seen stays as it was when the part appeared, since a
 * refresh can go unnoticed, and moves on only once a refusal has told the person.
 * @template {object} Seen
 * @param {Seen} shown
 * @returns {<Result>(write: (seen: Seen) => Promise<Result>) => Promise<Result>}
 */
export function useSeen(shown) {
  const [seen, setSeen] = useState(shown);
  return (write) =>
    write(seen).catch((error) => {
      setSeen({ ...seen, ...currentOf(error) });
      throw error;
    });
}
