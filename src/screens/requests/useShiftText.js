import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useOrganization';
import { joinDetails } from '../../utils/text';

/** Texts of a shift at any of the manager's locations. The time is empty until the location's zone is known. */
export const useShiftText = () => {
    const { formatInterval } = useFormatters();
    const { byId: locationsById } = useLocations();
    return {
        formatShiftTime: (shift) =>
            locationsById.has(shift.locationId)
                ? formatInterval(shift, locationsById.get(shift.locationId).timezone)
                : '',
        formatShiftPosition: (shift) => joinDetails(shift.role, locationsById.get(shift.locationId)?.name),
    };
};
