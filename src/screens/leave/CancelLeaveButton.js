import { sum } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import { cancelLeaveRequest } from '../../services/leave.service';
import { requestConfirmation } from '../../stores/overlay.store';

const CancelLeaveButton = ({ request }) => {
    const { t } = useTranslation();
    const cancelLeave = async () => {
        const count = sum(Object.values(request.daysByYear));
        const refundText = count > 0 ? `${t('leave.cancel.refund', { days: t('leave.workingDays', { count }) })} ` : '';
        const isConfirmed = await requestConfirmation({
            title: t('leave.cancel.question'),
            message: request.status === 'approved' ? refundText + t('leave.cancel.shifts') : undefined,
            confirmLabel: t('leave.cancel.action'),
            cancelLabel: t('leave.cancel.keep'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await cancelLeaveRequest(request.id);
        }
    };
    return <ActionButton requiresConnection variant="danger" label={t('leave.cancel.action')} onPress={cancelLeave} />;
};

export default CancelLeaveButton;
