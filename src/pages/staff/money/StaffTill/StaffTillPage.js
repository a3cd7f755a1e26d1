import Banknote from 'lucide-react-native/icons/banknote';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_WORDING_LENGTH } from '#domain/accounting/payments';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Note } from '#src/components/basics/Note';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { ownerOf } from '#src/components/buildings/LotRow';
import { NoResults } from '#src/components/lists/NoResults';
import { SearchInput } from '#src/components/lists/SearchInput';
import { PaymentBadge } from '#src/components/money/MoneyBadges';
import { lotsOf, nameOf } from '#src/components/owners/ownerLabels';
import { PendingState, useRefreshOnReturn } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { ReceiptSheet, summaryOf } from '#src/components/till/ReceiptSheet';
import { standingOf } from '#src/components/till/tillLabels';
import { useGetReceiptQuery } from '#src/redux/money/payments';
import { useFindPayersQuery } from '#src/redux/money/till';
import { openPage } from '#src/utils/navigation';

/** @typedef {import('#domain/schemas/money/payments').Payers['items'][number]} Payer */

/** @param {{ text: string, onChoose: (payer: Payer) => void }} props */
function Payers({ text, onChoose }) {
  const { t } = useTranslation();
  const query = useFindPayersQuery(text);
  useRefreshOnReturn(query);
  // Never the results of an earlier search: a quick tap would credit the wrong owner.
  if (!query.currentData) return <PendingState query={query} />;
  const { items, hasMore } = query.currentData;
  if (items.length === 0) return <NoResults message={t('till.search.noMatch')} />;
  return (
    <View>
      {items.map((payer) => (
        <Row
          key={payer.id}
          title={nameOf(payer)}
          detail={[payer.buildingName, lotsOf(payer), payer.code, payer.reference].filter(Boolean).join(' · ')}
          value={standingOf(payer)}
          onPress={() => onChoose(payer)}
        />
      ))}
      {hasMore && <Note text={t('staff.search.more')} />}
    </View>
  );
}

/** A slip is one tap from being taken back. @param {{ paymentId: string }} props */
function LastEntered({ paymentId }) {
  const { t } = useTranslation();
  const receipt = useGetReceiptQuery(paymentId).currentData;
  if (!receipt) return null;
  const { payment } = receipt;
  return (
    <Section title={t('till.lastEntered')}>
      <Row
        title={ownerOf(payment)}
        detail={summaryOf(receipt, t)}
        badge={payment.status === 'reversed' && <PaymentBadge payment={payment} />}
        onPress={() => openPage('Receipt', { paymentId })}
      />
    </Section>
  );
}

export default function StaffTillPage() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [payer, setPayer] = useState(/** @type {Payer | null} */ (null));
  const [lastId, setLastId] = useState('');

  /** @param {import('#domain/schemas/money/payments').Receipt} receipt */
  function startNext({ payment }) {
    setText('');
    setLastId(payment.id);
  }

  return (
    <Screen title={t('menu.StaffTill')}>
      {/* A new box is empty and takes the focus, ready for the next payer. */}
      <SearchInput
        key={lastId}
        autoFocus
        label={t('till.search.label')}
        maxLength={MAX_WORDING_LENGTH}
        onSearch={setText}
      />
      {!!text && <Payers text={text} onChoose={setPayer} />}
      {!text && !!lastId && <LastEntered paymentId={lastId} />}
      {!text && !lastId && (
        <EmptyState icon={Banknote} title={t('till.search.title')} message={t('till.search.howTo')} />
      )}
      {payer && (
        <ReceiptSheet
          ownerAccountId={payer.id}
          callIds={payer.callIds}
          onRecorded={startNext}
          onClose={() => setPayer(null)}
        />
      )}
    </Screen>
  );
}
