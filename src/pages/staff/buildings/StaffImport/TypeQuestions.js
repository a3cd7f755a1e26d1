import { useTranslation } from 'react-i18next';
import { LOT_TYPES } from '#domain/property/lots';
import { Choice } from '#src/components/inputs/Choice';

/**
 * Asks for the types that the file leaves out, or names in words that the reader does not know.
 * @param {import('./useImport').DraftProps} props
 */
export function TypeQuestions({ draft: { preview, options }, disabled, onCorrect }) {
  const { t } = useTranslation();
  const { types = [], defaultType } = options;
  const choices = LOT_TYPES.map((value) => ({ value, label: t(`lots.types.${value}`) }));
  const words = [...types.map(({ value }) => value), ...preview.unknownTypes].sort();
  return (
    <>
      {words.map((word) => (
        <Choice
          key={word}
          label={t('imports.typeOfWord', { word })}
          options={choices}
          value={types.find(({ value }) => value === word)?.type}
          disabled={disabled}
          onChange={(type) =>
            onCorrect({ types: [...types.filter(({ value }) => value !== word), { value: word, type }] })
          }
        />
      ))}
      {preview.untypedCount > 0 && (
        <Choice
          label={t('imports.typeOfUntyped', { count: preview.untypedCount })}
          hint={t('imports.typeHint')}
          options={choices}
          value={defaultType}
          disabled={disabled}
          onChange={(type) => onCorrect({ defaultType: type })}
        />
      )}
    </>
  );
}
