import { contactRoutes } from './contacts/routes.js';
import { councilRoutes } from './council/routes.js';
import { costKeyRoutes } from './keys/routes.js';
import { lotRoutes } from './lots/routes.js';
import { managerRoutes } from './managers/routes.js';
import { overviewRoutes } from './overview/routes.js';
import { buildingRoutes } from './routes.js';

export { assertNotArchived, isListedFor, isNotArchived } from './archive.js';
export { restoreSeats } from './council/changes.js';
export { findSeatsOf } from './council/queries.js';
export { councilVisibleTo, seatGrantsOf, selectCouncilMembers } from './council/sitting.js';
export { checkCardAccount, listCardAlerts } from './cardAccounts.js';
export { deleteCostKeys, findCostKeys, findKeysInUse, recordKeysOf } from './keys/keyStore.js';
export { lockBuildings } from './locks.js';
export { linkOwners } from './lots/access.js';
export { lockLot, requireCurrentHolding } from './lots/changes.js';
export { findHeldLots, insertLots, keySpeller, updateLots } from './lots/lotStore.js';
export {
  buildingVisibleTo,
  holdingOn,
  holdingsOwnedBy,
  holdingVisibleTo,
  isOfLot,
  isUnshared,
  lockAgainstSale,
  requireHolding,
  selectHeldLots,
} from './lots/ownership.js';
export { lotFields } from './lots/queries.js';
export { lockColleagues, releaseBuildingsOf } from './managers/changes.js';
export { scopeOf, staffInChargeOf, WHOLE_FIRM } from './managers/inCharge.js';
export { dutiesOn, findAbsencesAround, findAbsencesOf } from './managers/queries.js';
export {
  accountMatches,
  BUILDING_ORDER,
  buildingMatches,
  EMAIL_ORDER,
  hasWords,
  LOT_NUMBER_ORDER,
  lotNumberIs,
  ownerNameMatches,
  selectHoldingsNamed,
  startsWith,
} from './matching.js';
export { insertOwnerAccounts } from './owners/accountStore.js';
export { addresseeOf, letterEmailsOf, stopLettersTo } from './owners/letters.js';
export { accountsOfMember, accountVisibleTo, admitMembers, giveLotsToMembers, removeMember } from './owners/members.js';
export {
  isOfAccount,
  lockOwnerAccount,
  OWNER_NAME,
  requireOwnerAccount,
  selectOwnerAccounts,
} from './owners/queries.js';
export { getStaffLot, requireBuilding, selectBuildingRows, selectLotRows } from './queries.js';

/** @typedef {import('./lots/lotStore.js').HeldLot} HeldLot */
/** @typedef {import('./lots/ownership.js').Reader} Reader */
/** @typedef {import('./lots/ownership.js').Viewer} Viewer */
/** @typedef {import('./managers/inCharge.js').Scope} Scope */

/** @type {import('#server/features/index.js').Feature} */
export default {
  routes: [buildingRoutes, lotRoutes, costKeyRoutes, contactRoutes, councilRoutes, managerRoutes, overviewRoutes],
};
