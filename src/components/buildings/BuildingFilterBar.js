import { FilterBar } from '#src/components/lists/FilterBar';
import { BuildingFilter } from './BuildingFilter';

/**
 * A staff list's filters, the building first.
 * @param {{ buildingId?: string, children?: import('react').ReactNode }} props
 */
export const BuildingFilterBar = ({ buildingId, children }) => (
  <FilterBar>
    <BuildingFilter buildingId={buildingId} />
    {children}
  </FilterBar>
);
