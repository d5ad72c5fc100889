import { useShallow } from 'zustand/react/shallow';
import { useOutboxStore } from '../../stores/outbox.store';

const selectInterruptedRequests = ({ requests, inFlightRequestIds }) =>
    requests.filter(({ requestId }) => !inFlightRequestIds.includes(requestId));

/** The outbox's requests for which no reply is awaited any more. */
export const useInterruptedRequests = () => useOutboxStore(useShallow(selectInterruptedRequests));
