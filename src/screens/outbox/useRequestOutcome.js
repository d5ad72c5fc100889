import { difference, uniq } from 'es-toolkit/array';
import { useSubscription } from '../../hooks/useSubscription';
import { getRequestEventsQuery } from '../../services/activity.service';
import { getItemQuery } from '../../services/equipment.service';
import { useSessionStore } from '../../stores/session.store';

/**
 * Reads from the audit events what became of a request without a reply. `pending` lasts until the server answers the
 * query, and `unknown` means that the manager has since lost a unit in which the event could be. `employeeId` is set
 * when the events concern one person.
 *
 * @type {(request: import('../../stores/outbox.store').CommandRequest) => {outcome: 'applied' | 'notApplied' | 'pending' | 'unknown', employeeId?: string}}
 */
export const useRequestOutcome = ({ requestId, command, params, unitIds, isApplied }) => {
    const sessionUnitIds = useSessionStore(({ session }) => session?.unitIds);
    const events = useSubscription(isApplied ? null : getRequestEventsQuery(requestId));
    // The event of a shared item has no unit, so no manager can read it.
    const needsItem = !isApplied && command === 'retireEquipmentItem';
    const item = useSubscription(needsItem ? getItemQuery(params.itemId) : null);
    if (isApplied || events.data?.length > 0 || item.data?.status === 'retired') {
        const employeeIds = uniq((events.data ?? []).map(({ employeeId }) => employeeId));
        return { outcome: 'applied', employeeId: employeeIds.length === 1 ? employeeIds[0] : undefined };
    }
    if (!events.isLive || (needsItem && !item.isLive && !item.error)) {
        return { outcome: 'pending' };
    }
    return { outcome: difference(unitIds, sessionUnitIds ?? []).length > 0 ? 'unknown' : 'notApplied' };
};
