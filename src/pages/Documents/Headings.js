import Folder from 'lucide-react-native/icons/folder';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Users from 'lucide-react-native/icons/users';
import sumBy from 'lodash/sumBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { HEADINGS, STATUTORY_HEADINGS } from '#domain/filing/headings';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { StandingRow } from '#src/components/filing/StandingRow';
import { headingName } from '#src/components/filing/words';
import { useGetMyStandingsQuery, useShelves } from '#src/redux/documents/browsing';
import { useMyLots } from '#src/redux/home';
import { useGetMyAccountsQuery } from '#src/redux/money/statements';
import { openPage } from '#src/utils/navigation';

/** @import { Audience, Heading } from '#domain/filing/headings' */
/** @import { Shelf, ShelfQuery } from '#domain/schemas/filing' */

/** @param {{ title: string, shelves: Shelf[], filters: ShelfQuery & { audience: Audience, heading?: Heading } }} props */
function ShelfRow({ title, shelves, filters }) {
  const { t } = useTranslation();
  const { audience, heading } = filters;
  const own = shelves.filter((shelf) => shelf.audience === audience && (!heading || shelf.heading === heading));
  if (own.length === 0) return null;
  return (
    <Row
      icon={Folder}
      title={title}
      detail={t('filing.count', { count: sumBy(own, 'count') })}
      badge={sumBy(own, 'newCount') > 0 && <StatusBadge tone="info" label={t('filing.new')} />}
      onPress={() => openPage('DocumentList', filters)}
    />
  );
}

/** The money pages already hold these four. @param {{ ownerAccountId: string }} props */
function PersonalRows({ ownerAccountId }) {
  const { t } = useTranslation();
  return STATUTORY_HEADINGS.owner.map((heading) => (
    <Row
      key={heading}
      icon={ReceiptEuro}
      title={t(`filing.personal.${heading}`)}
      onPress={() =>
        heading === 'notices'
          ? openPage('Notices')
          : openPage('Statement', { ownerAccountId, view: heading === 'account' ? undefined : 'years' })
      }
    />
  ));
}

/**
 * The headings that hold something, level by level.
 * @param {{ place: ShelfQuery, isCouncilOnly: boolean }} props
 */
export function Headings({ place, isCouncilOnly }) {
  const { t } = useTranslation();
  const shelves = useShelves(place);
  const buildingId = useMyLots().find(({ id }) => id === place.lotId)?.buildingId ?? place.buildingId;
  const isHere = (/** @type {{ buildingId: string }} */ record) => !buildingId || record.buildingId === buildingId;
  const councils = useGetMyStandingsQuery().currentData?.items.filter(isHere) ?? [];
  const accounts = useGetMyAccountsQuery().currentData?.items.filter(isHere) ?? [];
  const account = accounts.find(({ lotIds }) => !place.lotId || lotIds.includes(place.lotId));

  const holds = (/** @type {Audience} */ audience) => shelves.some((shelf) => shelf.audience === audience);
  const rowsOf = (/** @type {Audience} */ audience) =>
    HEADINGS.map((heading) => (
      <ShelfRow
        key={heading}
        title={headingName(heading)}
        shelves={shelves}
        filters={{ ...place, audience, heading }}
      />
    ));

  return (
    <>
      {!isCouncilOnly && holds('building') && (
        <Section title={t('filing.levels.building')}>{rowsOf('building')}</Section>
      )}
      {!isCouncilOnly && (!!account || holds('owner')) && (
        <Section title={t('filing.levels.owner')}>
          {account && <PersonalRows ownerAccountId={account.id} />}
          <ShelfRow title={t('filing.personal.files')} shelves={shelves} filters={{ ...place, audience: 'owner' }} />
        </Section>
      )}
      {(councils.length > 0 || holds('council')) && (
        <Section title={t('filing.levels.council')}>
          {councils.map((standing) => (
            <Fragment key={standing.buildingId}>
              <Row
                icon={Users}
                title={headingName('ownerList')}
                detail={standing.buildingName}
                onPress={() => openPage('OwnerList', { buildingId: standing.buildingId })}
              />
              <StandingRow standing={standing} />
            </Fragment>
          ))}
          {rowsOf('council')}
        </Section>
      )}
    </>
  );
}
