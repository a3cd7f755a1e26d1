import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GENERAL_KEY } from '#domain/shares';
import { IconButton } from '#src/components/basics/IconButton';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { formatShareKey } from '#src/utils/format';
import { RemoveKeySheet, RenameKeySheet } from './KeySheets';

/** @param {{ costKey: import('#domain/schemas/buildings').CostKey }} props */
function KeyRow({ costKey }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(/** @type {'rename' | 'remove' | null} */ (null));
  const { name, totalShares, lotCount } = costKey;
  const close = () => setSheet(null);
  return (
    <>
      <Row
        title={name}
        detail={`${t('staff.lot.shareCount', { count: totalShares })} · ${t('staff.buildings.lotCount', { count: lotCount })}`}
        actions={
          <>
            <IconButton icon={Pencil} label={t('costKeys.rename', { name })} onPress={() => setSheet('rename')} />
            <IconButton
              icon={Trash}
              color="danger"
              label={t('costKeys.remove', { name })}
              onPress={() => setSheet('remove')}
            />
          </>
        }
      />
      {sheet === 'rename' && <RenameKeySheet costKey={costKey} onClose={close} />}
      {sheet === 'remove' && <RemoveKeySheet costKey={costKey} onClose={close} />}
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffCostKeys'>} props */
export default function StaffCostKeysPage({ route }) {
  const { t } = useTranslation();
  const query = useGetBuildingQuery(route.params.buildingId);
  return (
    <Screen title={t('menu.StaffCostKeys')} subtitle={query.currentData?.name} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ totalShares, keys }) => (
          <>
            <Section title={t('costKeys.totals')}>
              <Row title={formatShareKey(GENERAL_KEY)} detail={t('staff.lot.shareCount', { count: totalShares })} />
              {keys.map((key) => (
                <KeyRow key={key.id} costKey={key} />
              ))}
            </Section>
            <Text variant="detail" color="secondary">
              {t('costKeys.howToAdd')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
