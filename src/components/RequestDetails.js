import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../utils/format';
import { formatPlace } from '../utils/formatPlace';
import { Banner } from './Banner';
import { DocumentRow } from './DocumentRow';
import { Fact } from './Fact';
import { Group } from './Group';
import { RequestStatusBadge } from './RequestStatusBadge';
import { Section } from './Section';
import { Text } from './Text';

/**
 * A document request with its answer, as both the co-owner and staff read it.
 * @param {object} props
 * @param {import('../../domain/schemas/documents').DocumentRequest} props.request
 * @param {import('react').ReactNode} [props.documentActions]
 */
export function RequestDetails({ request, documentActions }) {
  const { t } = useTranslation();
  return (
    <>
      <RequestStatusBadge status={request.status} />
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
