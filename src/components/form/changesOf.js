import pickBy from 'lodash/pickBy';

/**
 * The fields that were edited. Sending only these keeps what someone else changed meanwhile.
 * @template {object} Fields
 * @param {Fields} fields
 * @param {{ getState: () => { dirtyFields?: Record<string, boolean> } }} form
 * @returns {Partial<Fields>}
 */
export const changesOf = (fields, form) =>
  /** @type {Partial<Fields>} */ (pickBy(fields, (_value, name) => form.getState().dirtyFields?.[name]));
