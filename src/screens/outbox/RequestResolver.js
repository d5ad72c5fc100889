import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStableCallback } from '../../hooks/useStableCallback';
import { markRequestApplied } from '../../services/request.service';
import { useManagerId } from '../../stores/session.store';
import { showErrorToast, showToast } from '../../utils/feedback';
import { useInterruptedRequests } from './useInterruptedRequests';
import { useRequestOutcome } from './useRequestOutcome';

const RequestWatcher = ({ request }) => {
    const { t } = useTranslation();
    const managerId = useManagerId();
    const { outcome, employeeId } = useRequestOutcome(request);
    const recordOutcome = useStableCallback(() => {
        showToast(t('outbox.applied', { title: t(`outbox.commands.${request.command}`) }));
        markRequestApplied(managerId, request, { employeeId }).catch(showErrorToast);
    });
    useEffect(() => {
        if (outcome === 'applied') {
            recordOutcome();
        }
    }, [outcome, recordOutcome]);
    return null;
};

/** Tells the manager, on any screen, when a request without a reply turns out to be applied. It never resends one. */
const RequestResolver = () =>
    useInterruptedRequests()
        .filter(({ isApplied }) => !isApplied)
        .map((request) => <RequestWatcher key={request.requestId} request={request} />);

export default RequestResolver;
