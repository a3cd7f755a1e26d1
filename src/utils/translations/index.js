import bank from './money/bank';
import budgets from './money/budgets';
import buildings from './buildings';
import callBatches from './money/callBatches';
import chasing from './money/chasing';
import conflicts from './conflicts';
import contacts from './contacts';
import debits from './money/debits';
import council from './building/council';
import desk from './building/desk';
import documents from './documents';
import filing from './filing';
import imports from './imports';
import incidentDesk from './building/incidentDesk';
import incidentReports from './incidentReports';
import incidents from './incidents';
import letterhead from './letterhead';
import meetings from './meetings';
import moneyIn from './money/moneyIn';
import moneyReports from './money/moneyReports';
import news from './building/news';
import notices from './money/notices';
import notifications from './notifications';
import operations from './operations';
import owners from './owners';
import ownership from './ownership';
import payments from './money/payments';
import performance from './performance';
import privacy from './privacy';
import profile from './profile';
import removals from './removals';
import sharedIncidents from './building/sharedIncidents';
import staff from './staff';
import statement from './money/statement';
import tenants from './tenants';
import till from './money/till';

export const onDemand = [
  profile,
  bank,
  budgets,
  buildings,
  callBatches,
  chasing,
  conflicts,
  contacts,
  council,
  staff,
  debits,
  desk,
  documents,
  filing,
  imports,
  incidentDesk,
  incidentReports,
  incidents,
  letterhead,
  meetings,
  moneyIn,
  moneyReports,
  news,
  notices,
  notifications,
  operations,
  owners,
  ownership,
  payments,
  performance,
  privacy,
  statement,
  removals,
  sharedIncidents,
  tenants,
  till,
];
