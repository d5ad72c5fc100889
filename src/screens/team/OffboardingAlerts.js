import { getLocalDate } from '@smena/functions/domain/time';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import InlineAlert from '../../components/InlineAlert';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import { getHeldItemsQuery } from '../../services/equipment.service';
import { getRemainingShiftsQuery, openFormerEmployeeShifts } from '../../services/team.service';
import { requestConfirmation } from '../../stores/overlay.store';
import { showToast } from '../../utils/feedback';

/** What a former employee still has: published shifts and equipment. */
const OffboardingAlerts = ({ employee, onOpenTab }) => {
    const { t } = useTranslation();
    const now = useNow();
    const shifts = useSubscription(getRemainingShiftsQuery(employee.id, getLocalDate(now, 'UTC'))).data ?? [];
    const shiftCount = shifts.filter(({ isPublished, end }) => isPublished && end > now).length;
    const itemCount = useSubscription(getHeldItemsQuery(employee.id)).data?.length ?? 0;

    const openShifts = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('team.offboarding.shifts', { count: shiftCount }),
            message: t('team.offboarding.openMessage'),
            confirmLabel: t('team.offboarding.open'),
        });
        if (isConfirmed) {
            await openFormerEmployeeShifts(employee.id);
            showToast(t('activity.openedShifts', { number: shiftCount }));
        }
    };
    return (
        <>
            {shiftCount > 0 ? (
                <InlineAlert
                    tone="warning"
                    icon="calendar"
                    message={t('team.offboarding.shifts', { count: shiftCount })}
                >
                    <ActionButton
                        requiresConnection
                        variant="link"
                        tone="warning"
                        label={t('team.offboarding.open')}
                        onPress={openShifts}
                    />
                </InlineAlert>
            ) : null}
            {itemCount > 0 ? (
                <InlineAlert tone="warning" icon="package" message={t('team.offboarding.items', { count: itemCount })}>
                    <ActionButton
                        variant="link"
                        tone="warning"
                        label={t('team.offboarding.show')}
                        onPress={() => onOpenTab('equipment')}
                    />
                </InlineAlert>
            ) : null}
        </>
    );
};

export default OffboardingAlerts;
