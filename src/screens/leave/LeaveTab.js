import { useNavigation } from '@react-navigation/native';
import { getRemainingDays } from '@smena/functions/domain/leave';
import { orderBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import { usePagedSubscription, useSubscription } from '../../hooks/useSubscription';
import { getEmployeeLeaveQuery, getLeaveBalancesQuery } from '../../services/leave.service';
import BalanceSection from './BalanceSection';
import LeaveRow from './LeaveRow';

/** The profile's balances by year, and its leave requests. */
const LeaveTab = ({ employee }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const balances = useSubscription(getLeaveBalancesQuery(employee.id));
    const requests = usePagedSubscription(getEmployeeLeaveQuery(employee.id));
    return (
        <>
            <QueryBoundary queries={[balances, requests]}>
                {() => (
                    <GroupedList
                        header={orderBy(balances.data, ['year'], ['desc']).map((balance) => (
                            <BalanceSection key={balance.year} {...balance} remaining={getRemainingDays(balance)} />
                        ))}
                        sections={[{ key: 'requests', title: t('leave.requests'), data: requests.data }]}
                        renderItem={(request) => (
                            <LeaveRow
                                request={request}
                                hasName={false}
                                onPress={() =>
                                    navigation.navigate('LeaveRequest', {
                                        leaveRequestId: request.id,
                                        listedRequest: request,
                                    })
                                }
                            />
                        )}
                        onEndReached={requests.loadMore}
                        emptyState={<MessageState icon="sun" title={t('leave.empty.employee')} />}
                    />
                )}
            </QueryBoundary>
            <ScreenFooter>
                <ActionButton
                    requiresConnection
                    label={t('leave.form.title')}
                    onPress={() => navigation.navigate('LeaveForm', { employeeId: employee.id })}
                />
            </ScreenFooter>
        </>
    );
};

export default LeaveTab;
