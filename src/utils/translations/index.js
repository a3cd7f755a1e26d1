import budgets from './budgets';
import buildings from './buildings';
import callBatches from './callBatches';
import chasing from './chasing';
import conflicts from './conflicts';
import contacts from './contacts';
import documents from './documents';
import imports from './imports';
import incidentReports from './incidentReports';
import incidents from './incidents';
import letterhead from './letterhead';
import meetings from './meetings';
import moneyIn from './moneyIn';
import moneyReports from './moneyReports';
import notices from './notices';
import notifications from './notifications';
import operations from './operations';
import owners from './owners';
import ownership from './ownership';
import payments from './payments';
import performance from './performance';
import privacy from './privacy';
import profile from './profile';
import removals from './removals';
import staff from './staff';
import statement from './statement';
import tenants from './tenants';
import till from './till';

export const onDemand = [
  profile,
  budgets,
  buildings,
  callBatches,
  chasing,
  conflicts,
  contacts,
  staff,
  documents,
  imports,
  incidentReports,
  incidents,
  letterhead,
  meetings,
  moneyIn,
  moneyReports,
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
  tenants,
  till,
];
