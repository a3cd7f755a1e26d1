import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Excerpt } from './Excerpt';

/** @param {{ title: string, findings: import('#domain/schemas/imports').ImportFinding[], total: number }} props */
export function Findings({ title, findings, total }) {
  const { t } = useTranslation();
  if (total === 0) return null;
  return (
    <Section title={title}>
      <Excerpt name={title} list={{ items: findings, count: total }}>
        {({ row, column, message }, index) => (
          <Row
            key={index}
            title={[row && t('imports.row', { row }), column].filter(Boolean).join(' · ') || t('imports.wholeFile')}
            detail={message}
          />
        )}
      </Excerpt>
    </Section>
  );
}
