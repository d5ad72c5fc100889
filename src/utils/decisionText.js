import { getDeciderName } from '@smena/functions/domain/decisions';

export const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'danger', cancelled: 'secondary' };

/** @type {(t: Function, status: string, deciderName: ?string) => string} `Approved by Marko Ilić` */
export const describeStatus = (t, status, deciderName) =>
    deciderName && status !== 'pending'
        ? t(`requests.decidedBy.${status}`, { name: deciderName })
        : t(`requests.status.${status}`);

/** @type {(t: Function, request: object) => string} */
export const describeDecision = (t, request) => describeStatus(t, request.status, getDeciderName(request));
