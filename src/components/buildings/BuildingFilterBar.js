import { ScopeChoice } from '#src/components/desk/ScopeChoice';
import { FilterBar } from '#src/components/lists/FilterBar';
import { BuildingFilter } from './BuildingFilter';

/**
 * A staff list's filters, the building first.
 * @param {{ buildingId?: string, addedBy?: string, isQueue?: boolean, children?: import('react').ReactNode }} props
 */
export const BuildingFilterBar = ({ buildingId, addedBy, isQueue, children }) => (
  <>
    {isQueue && !buildingId && <ScopeChoice />}
    <FilterBar>
      <BuildingFilter buildingId={buildingId} addedBy={addedBy} isQueue={isQueue} />
      {children}
    </FilterBar>
  </>
);
