import Upload from 'lucide-react-native/icons/upload';
import differenceBy from 'lodash/differenceBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { audienceBoundTo, HEADINGS, isFirmHeading, MAX_DOCUMENTS_AT_ONCE } from '#domain/filing/headings';
import { checkFields } from '#domain/validation';
import { Note } from '#src/components/basics/Note';
import { ProgressBar } from '#src/components/basics/ProgressBar';
import { showToast } from '#src/components/basics/Toast';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { LotField } from '#src/components/buildings/LotField';
import { FilingFields } from '#src/components/filing/FilingFields';
import { headingOptions } from '#src/components/filing/words';
import { Form } from '#src/components/form/Form';
import { Choice } from '#src/components/inputs/Choice';
import { Select } from '#src/components/inputs/Select';
import { Screen } from '#src/components/page/Screen';
import { Sheet } from '#src/components/sheets/Sheet';
import { useExits } from '#src/utils/navigation';
import { checkEntry, entryOf, faultOfFile } from './deposit';
import { DropZone } from './DropZone';
import { Entries } from './Entries';
import { useSending } from './useSending';

/** @import { Entry } from './deposit' */

/** Where the files go, by the field that names it. */
const PLACES = /** @type {const} */ (['buildingId', 'lotId']);
const WAYS = /** @type {const} */ (['notify', 'quiet', 'draft']);
const SHARED_HEADINGS = HEADINGS.filter((heading) => audienceBoundTo(heading) !== 'owner');

/** @param {import('#src/utils/navigation').PageProps<'StaffDocumentForm'>} props */
export default function StaffDocumentFormPage({ route }) {
  const { buildingId, lotId } = route.params;
  const { t } = useTranslation();
  const { popTo } = useExits();
  const [place, setPlace] = useState(PLACES[lotId ? 1 : 0]);
  const [way, setWay] = useState(/** @type {(typeof WAYS)[number]} */ ('notify'));
  const [entries, setEntries] = useState(/** @type {Entry[]} */ ([]));
  const [edited, setEdited] = useState(/** @type {Entry | null} */ (null));
  const { send, forget, failures, doneCount } = useSending();
  const isSending = doneCount !== null;
  const isForLot = place === 'lotId';
  const count = entries.length;
  const unfiledCount = isForLot ? 0 : entries.filter(({ heading }) => !heading).length;

  /** @param {import('#src/utils/device/filePicker').PickedFile[]} files */
  function add(files) {
    const added = differenceBy(files.map(entryOf), entries, ({ file }) =>
      [file.folder, file.name, file.size].join('/'),
    );
    const all = [...entries, ...added];
    if (all.length > MAX_DOCUMENTS_AT_ONCE) showToast(t('filing.deposit.tooMany', { limit: MAX_DOCUMENTS_AT_ONCE }));
    else setEntries(all);
  }

  /** @param {{ buildingId?: string, lotId?: string }} values */
  async function submit(values) {
    if (entries.some((entry) => faultOfFile(entry.file) || checkEntry(entry, isForLot)))
      throw { code: 'files_to_check' };
    const destination = { buildingId: undefined, lotId: undefined, [place]: values[place] };
    await send(entries, { isForLot, ...destination }, way);
    showToast(t(way === 'draft' ? 'filing.deposit.kept' : 'filing.published', { count }));
    popTo('StaffDocuments', destination);
  }

  const needsPlace = isForLot || entries.some(({ heading }) => !isFirmHeading(heading));
  return (
    <Screen title={t('filing.deposit.title')}>
      <Form
        initialValues={{ buildingId, lotId }}
        startsUnsaved={count > 0}
        validate={(values) => (needsPlace ? checkFields(values, { [place]: { presence: true } }) : undefined)}
        onSubmit={submit}
        isSubmitDisabled={count === 0}
        submitLabel={t(way === 'draft' ? 'filing.deposit.keep' : 'filing.publish', { count: count || 1 })}
        submitIcon={Upload}
      >
        <Choice
          label={t('filing.deposit.place')}
          options={PLACES.map((value) => ({ value, label: t(`filing.deposit.places.${value}`) }))}
          value={place}
          disabled={isSending}
          onChange={setPlace}
        />
        {isForLot ? <LotField name="lotId" /> : <BuildingField name="buildingId" />}
        <DropZone onFiles={add} disabled={isSending} />
        {unfiledCount > 1 && (
          <Select
            label={t('filing.deposit.fileTheRest', { count: unfiledCount })}
            options={headingOptions(SHARED_HEADINGS)}
            value={null}
            onChange={(heading) =>
              setEntries(entries.map((entry) => ({ ...entry, heading: entry.heading ?? heading })))
            }
          />
        )}
        {count > 0 && (
          <Entries
            {...{ entries, failures, isForLot }}
            disabled={isSending}
            onEdit={setEdited}
            onRemove={({ id }) => {
              forget(id);
              setEntries(entries.filter((entry) => entry.id !== id));
            }}
          />
        )}
        <Choice
          label={t('filing.deposit.way')}
          options={WAYS.map((value) => ({
            value,
            label: t(`filing.deposit.ways.${value}`),
            detail: t(`filing.deposit.wayHints.${value}`),
          }))}
          value={way}
          disabled={isSending}
          onChange={setWay}
        />
        {isSending && <ProgressBar label={t('filing.deposit.sending')} fraction={doneCount / count} />}
        {isSending && <Note text={t('filing.deposit.progress', { done: doneCount, total: count })} />}
      </Form>
      {edited && (
        <Sheet isOpen title={edited.file.name} onClose={() => setEdited(null)}>
          <Form
            worksOffline
            initialValues={{ ...edited, heading: edited.heading ?? (isForLot ? 'other' : null) }}
            validate={(/** @type {Entry} */ values) => checkEntry(values, isForLot)}
            submitLabel={t('filing.deposit.apply')}
            onSubmit={(values) => {
              setEntries((earlier) => earlier.map((entry) => (entry.id === edited.id ? values : entry)));
              setEdited(null);
            }}
          >
            <FilingFields isForLot={isForLot} />
          </Form>
        </Sheet>
      )}
    </Screen>
  );
}
