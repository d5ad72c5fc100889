import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import RequestEmployeeItem from '../../components/RequestEmployeeItem';
import RequestStatus from '../../components/RequestStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { useLeaveDays } from './useLeaveDays';

const LeaveRow = ({ request, hasName = true, hasStatus = true, ...itemProps }) => {
    const { t } = useTranslation();
    const { formatDateRange } = useFormatters();
    const count = useLeaveDays(request);
    const datesText = formatDateRange(request.start, request.end, 'dayMonthYear');
    const details = (
        <>
            <AppText variant="secondary">
                {joinDetails(t(`leave.types.${request.type}`), count && t('leave.workingDays', { count: count.days }))}
            </AppText>
            {hasStatus ? <RequestStatus status={request.status} /> : null}
        </>
    );
    return hasName ? (
        <RequestEmployeeItem
            employeeId={request.employeeId}
            name={request.employeeName}
            subtitle={datesText}
            {...itemProps}
        >
            {details}
        </RequestEmployeeItem>
    ) : (
        <ListItem title={datesText} {...itemProps}>
            {details}
        </ListItem>
    );
};

export default LeaveRow;
