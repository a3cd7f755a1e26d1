import { useTranslation } from 'react-i18next';
import { useCreation } from '#src/components/form/useCreation';
import { formatPlace } from '#src/utils/formatPlace';

/** @param {ReturnType<import('#src/components/form/useCreation').SavedWords>['page']} [page] Where invitations are listed, unless the form is there. */
export function useInvitationCreation(page) {
  const { t } = useTranslation();
  return useCreation((/** @type {import('#domain/schemas/invitations').Invitation} */ { email, lots }) => ({
    summary: [email, ...lots.map(({ number, buildingName }) => formatPlace({ lotNumber: number, buildingName }))].join(
      '\n',
    ),
    advice: t('conflicts.advice.invitation'),
    page,
  }));
}
