import { BuildingFilter } from './BuildingFilter';
import { FilterBar } from './FilterBar';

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
