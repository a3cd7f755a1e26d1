import CircleCheck from 'lucide-react-native/icons/circle-check';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Text } from '#src/components/basics/Text';
import { PagedList } from '#src/components/lists/PagedList';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { HAS_MOUSE } from '#src/utils/device/input/pointer';
import { rowKeysProps } from '#src/utils/device/input/rowKeys';
import { ChooseSheet } from './ChooseSheet';
import { summaryOf } from './lineLabels';
import { ReviewRow } from './ReviewRow';
import { SplitSheet } from './SplitSheet';

const REFUSALS_SHOWN = 10;

/** @param {{ buildingId: string, review: import('./useReview').Review, header: import('react').ReactNode }} props */
export function ReviewList({ buildingId, review, header }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(/** @type {{ id: string, sheet: 'choose' | 'split' } | null} */ (null));
  const { query, lines, refused, unlistedCount } = review;
  const edited = lines.find(({ id }) => id === opened?.id);
  const sureCount = lines.filter(({ isSure }) => isSure).length;
  const close = () => setOpened(null);
  const Editor = opened?.sheet === 'split' ? SplitSheet : ChooseSheet;

  return (
    <>
      <View {...rowKeysProps(review.confirm)} style={styles.fill}>
        <PagedList
          query={{ ...query, currentData: query.currentData && { items: lines } }}
          items={lines}
          sectionOf={({ isSure }) =>
            isSure
              ? t('bank.sections.sure', { count: sureCount })
              : t('bank.sections.unsure', { count: lines.length - sureCount })
          }
          renderItem={(line) => (
            <ReviewRow line={line} review={review} onOpen={(sheet) => setOpened({ id: line.id, sheet })} />
          )}
          header={
            <>
              {header}
              <OfflineNotice />
              <ErrorBanner error={review.error} onRetry={review.retry} />
              {refused.length > 0 && (
                <Banner
                  tone="danger"
                  title={t('bank.confirm.refused', { count: refused.length })}
                  message={uniq(refused.map(({ reason }) => t(`bank.refusals.${reason}`))).join(' ')}
                >
                  {refused.slice(0, REFUSALS_SHOWN).map(({ line }) => (
                    <Text key={line.id} variant="detail">
                      {summaryOf(line)}
                    </Text>
                  ))}
                  {refused.length > REFUSALS_SHOWN && <Text variant="detail">…</Text>}
                </Banner>
              )}
              {unlistedCount > 0 && <Banner message={t('bank.unlisted', { count: unlistedCount })} />}
              {HAS_MOUSE && lines.length > 0 && (
                <Text variant="detail" color="secondary">
                  {t('bank.keys')}
                </Text>
              )}
            </>
          }
          empty={<EmptyState icon={CircleCheck} title={t('bank.nothingToReview')} message={t('bank.howTo')} />}
        />
      </View>
      {edited && (
        <Editor
          buildingId={buildingId}
          line={edited}
          review={review}
          onChoose={(allocation) => {
            review.choose(edited, allocation);
            close();
          }}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
