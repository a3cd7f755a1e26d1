import { Type } from 'typebox';
import { ChangesTo, Field } from './common.js';

/** @import { Static } from 'typebox' */

export const Letterhead = Type.Object({
  address: Type.String({ description: 'Under the name of the firm, on as many lines as it has.' }),
  licence: Type.String({ description: 'At the foot of the first page: licence, guarantor, registration.' }),
  hasLogo: Type.Boolean(),
});
/** @typedef {Static<typeof Letterhead>} Letterhead */

export const LetterheadChanges = ChangesTo(Type.Object({ address: Field, licence: Field }), Letterhead);
/** @typedef {Static<typeof LetterheadChanges>} LetterheadChanges */
