import { useMemo } from 'react';
import { useUnits } from '../../hooks/useOrganization';

/** The manager's units as OptionSheet options, each followed by its sub-units. */
export const useUnitOptions = () => {
    const { records: units, byId } = useUnits();
    return useMemo(() => {
        const listSubtree = (unit) => [
            { value: unit.id, label: unit.name, description: byId.get(unit.parentId)?.name },
            ...units.filter(({ parentId }) => parentId === unit.id).flatMap(listSubtree),
        ];
        return units.filter(({ parentId }) => !byId.has(parentId)).flatMap(listSubtree);
    }, [units, byId]);
};
