import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { pickEmergencyContact } from '#domain/property/contacts';
import { AS_LOADED } from '#src/redux/api';
import { useGetMyContactsQuery } from '#src/redux/buildings/contacts';
import { useMyLots } from '#src/redux/home';

/**
 * The number to give for an urgent incident in a building: an on-call one, else its manager's. It is there offline too.
 * @param {string | null | undefined} buildingId
 */
export function useEmergencyContact(buildingId) {
  const { t } = useTranslation();
  const { data } = useGetMyContactsQuery(undefined, AS_LOADED);
  const building = useMyLots().find((lot) => lot.buildingId === buildingId)?.building;
  const onCall = pickEmergencyContact(data?.items ?? [], buildingId);
  if (onCall || !building) return onCall;
  const { managerName: name, managerPhone: phone } = building;
  return { label: t('incidents.confirmation.manager', { name }), phone, displayPhone: formatPhone(phone), hours: null };
}
