import { FilterBar } from '#src/components/lists/FilterBar';
import { BuildingFilter } from './BuildingFilter';

/**
 * A staff list's filters, the building first.
 * @param {{ buildingId?: string, addedBy?: string, children?: import('react').ReactNode }} props
 */
export const BuildingFilterBar = ({ buildingId, addedBy, children }) => (
  <FilterBar>
    <BuildingFilter buildingId={buildingId} addedBy={addedBy} />
    {children}
  </FilterBar>
);
