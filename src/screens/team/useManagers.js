import { useMemo } from 'react';
import { useManager } from '../../hooks/useOrganization';
import { useSubscription } from '../../hooks/useSubscription';
import { MANAGERS_QUERY } from '../../services/organization.service';

/** The signed-in manager, whose own employee record may be outside their units, and the managers within them. */
export const useManagers = () => {
    const ownRecord = useManager();
    const { data: managers } = useSubscription(MANAGERS_QUERY);
    return useMemo(
        () => [ownRecord, ...(managers ?? []).filter(({ id }) => id !== ownRecord?.id)].filter(Boolean),
        [ownRecord, managers],
    );
};
