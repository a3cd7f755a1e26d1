import { useTranslation } from 'react-i18next';
import { CHASE_STEPS } from '#domain/accounting/chasing';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { useScope } from '#src/components/desk/ScopeChoice';
import { itemsOf } from '#src/components/lists/PagedList';
import { useGetChaseLettersInfiniteQuery } from '#src/redux/money/chasing';
import { openPage } from '#src/utils/navigation';

/** @param {{ buildingId?: string, hasLatePayers: boolean }} props */
export function ChaseActions({ buildingId, hasLatePayers }) {
  const { t } = useTranslation();
  const pile = useGetChaseLettersInfiniteQuery({ buildingId, scope: useScope(buildingId), toPost: true, limit: 1 });
  return (
    <>
      {itemsOf(pile.currentData).length > 0 && (
        <Banner tone="waiting" message={t('chasing.pile.waiting')}>
          <Button
            isCompact
            variant="secondary"
            label={t('chasing.pile.open')}
            onPress={() => openPage('StaffChasePile', { buildingId })}
          />
        </Banner>
      )}
      {!!buildingId && hasLatePayers && (
        <Group isInline gap="s">
          {CHASE_STEPS.map((step) => (
            <Button
              key={step}
              isCompact
              variant="secondary"
              label={t(`chasing.start.${step}`)}
              onPress={() => openPage('StaffChase', { buildingId, step })}
            />
          ))}
        </Group>
      )}
    </>
  );
}
