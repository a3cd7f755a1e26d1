import { useTranslation } from 'react-i18next';
import { DELIVERIES } from '#domain/property/owners';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { TextField } from '#src/components/form/TextField';
import { forText } from '#src/components/theme';

/**
 * The fields of mailingValues.js: an owner's postal address, and post or e-mail.
 * @param {{ isOwn?: boolean }} props The device may fill in one's own address.
 */
export function MailingFields({ isOwn }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="lines"
        multiline
        autoComplete={isOwn ? 'street-address' : 'off'}
        label={t('owners.address.lines')}
        hint={t('owners.address.linesHint')}
        style={{ minHeight: forText(76) }}
      />
      <TextField
        name="postcode"
        kind="code"
        autoComplete={isOwn ? 'postal-code' : 'off'}
        label={t('owners.address.postcode')}
      />
      <TextField name="city" kind="name" label={t('owners.address.city')} />
      <TextField
        name="country"
        kind="name"
        label={t('owners.address.country')}
        hint={t('owners.address.countryHint')}
        isOptional
      />
      <ChoiceField
        name="delivery"
        label={t('owners.delivery')}
        options={DELIVERIES.map((value) => ({ value, label: t(`owners.deliveries.${value}`) }))}
      />
    </>
  );
}
