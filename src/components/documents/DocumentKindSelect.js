import { useTranslation } from 'react-i18next';
import { DOCUMENT_KINDS } from '#domain/documents';
import { Select } from '#src/components/inputs/Select';

/** @import { DocumentKind } from '#domain/schemas/documents' */

const ALL = 'all';

export function useDocumentKindOptions() {
  const { t } = useTranslation();
  return DOCUMENT_KINDS.map((value) => ({ value, label: t(`documents.kinds.${value}`) }));
}

/**
 * Narrows a list to one kind of document, or to all (`undefined`).
 * @param {{ value?: DocumentKind, onChange: (kind?: DocumentKind) => void, isLabelHidden?: boolean }} props
 */
export function DocumentKindSelect({ value, onChange, isLabelHidden }) {
  const { t } = useTranslation();
  /** @type {{ value: DocumentKind | typeof ALL, label: string }[]} */
  const options = [{ value: ALL, label: t('documents.allKinds') }, ...useDocumentKindOptions()];
  return (
    <Select
      label={t('documents.kind')}
      isLabelHidden={isLabelHidden}
      options={options}
      value={value ?? ALL}
      onChange={(chosen) => onChange(chosen === ALL ? undefined : chosen)}
    />
  );
}
