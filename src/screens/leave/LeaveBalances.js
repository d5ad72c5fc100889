import { calculateCharge, isOverBalance, projectBalances } from '@smena/functions/domain/leave';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import InlineAlert from '../../components/InlineAlert';
import SectionBoundary from '../../components/SectionBoundary';
import { usePolicy } from '../../hooks/useOrganization';
import { useSubscription } from '../../hooks/useSubscription';
import { getLeaveBalancesQuery } from '../../services/leave.service';
import BalanceSection from './BalanceSection';
import { describeOverBalance } from './overBalance';

/** The balance of each year that `request` touches and, while it is pending, what approval would leave. */
const LeaveBalances = ({ request }) => {
    const { t } = useTranslation();
    const policies = usePolicy(request.unitPath);
    const balances = useSubscription(getLeaveBalancesQuery(request.employeeId));
    const [startYear, endYear] = [request.start, request.end].map((date) => date.slice(0, 4));
    const charge = {
        [startYear]: 0,
        [endYear]: 0,
        ...(request.status === 'pending' && calculateCharge(request, policies.policy)),
    };
    return (
        <SectionBoundary
            title={t('leave.balance.title', { year: startYear })}
            query={policies.data ? balances : policies}
        >
            {() =>
                projectBalances(balances.data, charge).map((projection) => (
                    <Fragment key={projection.year}>
                        {charge[projection.year] > 0 && isOverBalance(projection) ? (
                            <InlineAlert tone="warning" message={describeOverBalance(t, projection)} />
                        ) : null}
                        <BalanceSection {...projection} />
                    </Fragment>
                ))
            }
        </SectionBoundary>
    );
};

export default LeaveBalances;
