import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-final-form';
import { currentOf, savedOf, statusOf } from '#src/utils/errors';
import { Form } from './Form';
import { useCreation } from './useCreation';

/** @import { FormApi } from 'final-form' */
/** @typedef {Record<string, any>} Fields */

const same = (/** @type {any} */ fields) => fields;

/** @param {Fields} fields @param {Fields} others */
const namesThatDiffer = (fields, others) =>
  Object.keys({ ...fields, ...others }).filter((name) => !isEqual(orNone(fields[name]), orNone(others[name])));

const orNone = (/** @type {unknown} */ value) => (value === '' ? null : (value ?? null));

/** The server trims texts, and spaces numbers and IBANs in its own way. */
const unspaced = (/** @type {unknown} */ value) =>
  orNone(typeof value === 'string' ? value.replace(/[\s.]/g, '') : value);
const isAlike = (/** @type {unknown} */ a, /** @type {unknown} */ b) => isEqual(unspaced(a), unspaced(b));

/** @param {{ record: unknown, onRefreshed: () => void }} props */
function WhileUntouched({ record, onRefreshed }) {
  const { dirty } = useFormState({ subscription: { dirty: true } });
  const follow = useEffectEvent(() => dirty || onRefreshed());
  useEffect(() => void (record && follow()), [record]);
  return null;
}

/**
 * A Form that edits a record, or creates one. An edit sends the fields that changed, with what was seen of them. If the
 * server has other values, from someone else or from a first sending whose reply was lost, each is shown under its
 * field, what was typed stays, and saving again replaces them.
 * @template {{ id: string }} Saved
 * @template {Fields} Values
 * @param {Omit<Parameters<typeof Form<Values>>[0], 'onSubmit'> & {
 *   record?: Saved,
 *   toValues: (record: Saved) => Values,
 *   toFields?: (values: Values) => Fields,
 *   fixedFields?: string[],
 *   wordsForSaved?: import('./useCreation').SavedWords,
 *   onCreate?: (fields: any) => Promise<Saved>,
 *   onChange: (changes: any) => Promise<Saved>,
 *   onSaved: (record: Saved) => void,
 * }} props `toFields` gives the API's fields. `onCreate` gets them with an `id`, and `onChange` with `id` and `seen`.
 *   `initialValues` are a new record's. No edit changes `fixedFields`: `wordsForSaved` says what to do about those.
 */
export function RecordForm({
  record,
  initialValues,
  toValues,
  toFields = same,
  fixedFields = [],
  wordsForSaved,
  onCreate,
  onChange,
  onSaved,
  children,
  ...formProps
}) {
  const { id, describeSaved } = useCreation(wordsForSaved);
  const [shown, setShown] = useState(record);
  /** Changes that may have been saved, since no refusal came. */
  const [unanswered, setUnanswered] = useState(/** @type {Fields[]} */ ([]));
  const fieldsOf = (/** @type {Saved} */ saved) => toFields(toValues(saved));

  /** @param {Saved} latest @param {string[]} names */
  const isOwnDoing = (latest, names) =>
    unanswered.some((sent) => names.every((name) => name in sent && isAlike(sent[name], fieldsOf(latest)[name])));

  /**
   * Makes the form an edit of what the server has, and marks the fields where that is news.
   * @param {unknown} error
   * @param {{ latest: Saved, known: Values, form: FormApi<Values> }} state
   */
  function confront(error, { latest, known, form }) {
    const { values: typed } = form.getState();
    const saved = toValues(latest);
    setShown(latest);
    form.batch(() => {
      form.initialize(saved);
      for (const name of form.getRegisteredFields()) form.change(name, typed[name]);
    });
    const news = Object.keys(saved).filter((name) => !isAlike(saved[name], known[name]));
    const fields = Object.fromEntries(news.map((name) => [name, 'saved_otherwise']));
    return { .../** @type {object} */ (error), fields };
  }

  /** @type {(seenRecord: Saved, values: Values, form: FormApi<Values>) => Promise<Saved>} */
  async function change(seenRecord, values, form) {
    const fields = toFields(values);
    const names = [...namesThatDiffer(fields, fieldsOf(seenRecord)), ...unanswered.flatMap(Object.keys)];
    const changes = pick(fields, names);
    try {
      return await onChange({ ...changes, seen: pick(seenRecord, names), id: seenRecord.id });
    } catch (error) {
      const current = currentOf(error);
      if ((statusOf(error) ?? 500) >= 500) setUnanswered([...unanswered, changes]);
      if (!current) throw error;
      const latest = { ...seenRecord, ...current };
      if (isOwnDoing(latest, Object.keys(current))) return change(latest, values, form);
      throw confront(error, { latest, known: toValues(seenRecord), form });
    }
  }

  /** @type {(values: Values, form: FormApi<Values>) => Promise<Saved | undefined>} */
  async function create(values, form) {
    try {
      return await onCreate?.({ ...toFields(values), id });
    } catch (error) {
      const latest = savedOf(error);
      const fixed = pick(toFields(values), fixedFields);
      if (!latest || namesThatDiffer(fixed, pick(latest, Object.keys(fixed))).length > 0) throw error;
      throw confront({ status: 409, code: 'saved_before_correction' }, { latest, known: values, form });
    }
  }

  /** @type {(values: Values, form: FormApi<Values>) => Promise<void>} */
  async function submit(values, form) {
    const saved = /** @type {Saved} */ (await (shown ? change(shown, values, form) : create(values, form)));
    setUnanswered([]);
    if (record) setShown(saved);
    onSaved(saved);
  }

  return (
    <Form
      {...formProps}
      initialValues={shown ? toValues(shown) : initialValues}
      describeSaved={describeSaved}
      onSubmit={submit}
    >
      <WhileUntouched record={record} onRefreshed={() => unanswered.length === 0 && setShown(record)} />
      {children}
    </Form>
  );
}
