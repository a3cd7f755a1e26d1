import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { formatDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { DocumentRow } from './DocumentRow';
import { RequestStatusBadge } from './RequestStatusBadge';

/**
 * A document request with its answer, as both the co-owner and staff read it.
 * @param {object} props
 * @param {import('#domain/schemas/documents').DocumentRequest} props.request
 * @param {import('react').ReactNode} [props.documentActions]
 */
export function RequestDetails({ request, documentActions }) {
  const { t } = useTranslation();
  return (
    <>
      <RequestStatusBadge request={request} />
      {request.document && (
        <Section title={t('documents.requests.deliveredDocument')}>
          <DocumentRow document={request.document} detail={formatDate(request.updatedAt)} actions={documentActions} />
        </Section>
      )}
      {!!request.staffMessage && (
        <Banner tone="neutral" title={t('documents.requests.staffMessage')} message={request.staffMessage} />
      )}
      <View>
        <Fact label={t('documents.place')} value={formatPlace(request)} />
        <Fact label={t('documents.requests.owner')} value={request.ownerName} />
        <Fact label={t('documents.requests.sentOn')} value={formatDate(request.createdAt)} />
      </View>
      {!!request.note && (
        <Group gap="xs">
          <Text color="secondary">{t('documents.requests.note')}</Text>
          <Text selectable>{request.note}</Text>
        </Group>
      )}
    </>
  );
}
