import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';
import ButtonRow from './ButtonRow';

/** Reject and Approve. While the promise of `onDecide(decision)` is pending, the other button is disabled too. */
const DecisionButtons = ({ onDecide, approveLabel, canApprove = true }) => {
    const { t } = useTranslation();
    const [runningDecision, setRunningDecision] = useState(null);
    const runDecision = (decision) => {
        setRunningDecision(decision);
        return onDecide(decision).finally(() => setRunningDecision(null));
    };
    return (
        <ButtonRow>
            <ActionButton
                requiresConnection
                variant="danger"
                label={t('requests.reject')}
                isDisabled={runningDecision === 'approved'}
                onPress={() => runDecision('rejected')}
            />
            <ActionButton
                requiresConnection
                label={approveLabel ?? t('requests.approve')}
                isDisabled={!canApprove || runningDecision === 'rejected'}
                onPress={() => runDecision('approved')}
            />
        </ButtonRow>
    );
};

export default DecisionButtons;
