import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';

const FIRST_SHOWN = 10;
const STEP = 50;

/** @param {{ title: string, findings: import('#domain/schemas/imports').ImportFinding[], total: number }} props */
export function Findings({ title, findings, total }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <Section title={title}>
      {findings.slice(0, shown).map(({ row, column, message }, index) => (
        <Row
          key={index}
          title={[row && t('imports.row', { row }), column].filter(Boolean).join(' · ') || t('imports.wholeFile')}
          detail={message}
        />
      ))}
      {shown < findings.length && (
        <Button variant="quiet" label={t('common.showMore')} onPress={() => setShown(shown + STEP)} />
      )}
      {shown >= findings.length && total > findings.length && (
        <Note text={t('imports.andMore', { count: total - findings.length })} />
      )}
    </Section>
  );
}
