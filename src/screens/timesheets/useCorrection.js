import { getFullName } from '@smena/functions/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmIdentity } from '../../stores/lock.store';
import { describeError, showToast } from '../../utils/feedback';

/**
 * Submits a change to `employee`'s timesheet once the manager has given their PIN or biometrics. `sendCorrection`
 * receives the form's values and `verifiedBy`.
 */
export const useCorrection = (employee, sendCorrection, onSaved) => {
    const { t } = useTranslation();
    const [errorMessage, setErrorMessage] = useState(null);
    const submitCorrection = async (values) => {
        setErrorMessage(null);
        const verifiedBy = await confirmIdentity({
            message: t('timesheets.confirmIdentity', { name: getFullName(employee) }),
        });
        if (!verifiedBy) {
            return;
        }
        try {
            await sendCorrection({ ...values, verifiedBy });
        } catch (error) {
            setErrorMessage(error.details?.rule ? t(`timesheets.rules.${error.details.rule}`) : describeError(error));
            return;
        }
        showToast(t('timesheets.saved'));
        onSaved();
    };
    return { submitCorrection, errorMessage };
};
