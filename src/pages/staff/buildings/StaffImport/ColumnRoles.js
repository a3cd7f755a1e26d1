import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SINGLE_COLUMN_ROLES } from '#domain/property/imports';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { Choice } from '#src/components/inputs/Choice';
import { Sheet } from '#src/components/sheets/Sheet';

/** @import { ColumnRole } from '#domain/property/imports' */

/**
 * How each column was understood. A tap corrects it.
 * @param {object} props
 * @param {import('#domain/schemas/imports').ImportPreview['columns']} props.columns
 * @param {readonly ColumnRole[]} props.choices
 * @param {boolean} props.disabled Holds back the choice, not the rows: a disabled row could not take the focus back.
 * @param {(roles: ColumnRole[]) => void} props.onChange
 */
export function ColumnRoles({ columns, choices, disabled, onChange }) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState(-1);
  const edited = columns[editedIndex];

  const choose = (/** @type {ColumnRole} */ chosen) => {
    const roles = columns.map(({ role }, index) => {
      if (index === editedIndex) return chosen;
      return role === chosen && SINGLE_COLUMN_ROLES.includes(role) ? 'ignored' : role;
    });
    setEditedIndex(-1);
    onChange(roles);
  };

  return (
    <Section title={t('imports.columns')}>
      {columns.map(({ heading, role, keyName, samples }, index) => {
        const meaning = keyName === null ? t(`imports.roles.${role}`) : t('imports.keyNamed', { name: keyName });
        return (
          <Row
            key={index}
            title={heading}
            detail={samples.join(' · ') || t('imports.emptyColumn')}
            badge={<StatusBadge label={meaning} tone={role === 'ignored' ? 'neutral' : 'info'} />}
            onPress={() => setEditedIndex(index)}
          />
        );
      })}
      {edited && (
        <Sheet isOpen title={edited.heading} onClose={() => setEditedIndex(-1)}>
          <Choice
            label={t('imports.columnRole')}
            hint={edited.samples.length > 0 ? t('imports.samples', { samples: edited.samples.join(' · ') }) : undefined}
            options={choices.map((value) => ({ value, label: t(`imports.roles.${value}`) }))}
            value={edited.role}
            disabled={disabled}
            isFinal
            onChange={choose}
          />
        </Sheet>
      )}
    </Section>
  );
}
