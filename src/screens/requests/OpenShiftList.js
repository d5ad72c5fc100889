import { countBy, differenceBy, partition, sortBy, uniqBy } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import StatusLabel from '../../components/StatusLabel';
import { useNow } from '../../hooks/useNow';
import { usePagedSubscription, useSubscription } from '../../hooks/useSubscription';
import { OPEN_SHIFTS_QUERY, PENDING_APPLICATIONS_QUERY } from '../../services/shiftRequest.service';
import ShiftItem from './ShiftItem';

const PAGE_SIZE = 100;

const getId = ({ id }) => id;

const OpenShiftList = ({ selectedId, onSelect }) => {
    const { t } = useTranslation();
    const now = useNow();
    const shiftsQuery = usePagedSubscription(OPEN_SHIFTS_QUERY, PAGE_SIZE);
    const applicationsQuery = useSubscription(PENDING_APPLICATIONS_QUERY);
    const [shifts, applications] = [shiftsQuery.data ?? [], applicationsQuery.data ?? []];
    useEffect(() => {
        if (shifts.at(-1)?.end > now) {
            shiftsQuery.loadMore();
        }
    });

    const applicantCounts = countBy(applications, ({ shiftId }) => shiftId);
    const upcomingShifts = shifts.filter(({ end }) => end > now);
    const [applied, unapplied] = partition(upcomingShifts, ({ id }) => applicantCounts[id] > 0);
    const requestedShifts = applications.flatMap(({ shift, shiftId }) => (shift ? [{ ...shift, id: shiftId }] : []));
    const outdated = differenceBy(uniqBy(requestedShifts, getId), upcomingShifts, getId);
    return (
        <QueryBoundary queries={[shiftsQuery, applicationsQuery]}>
            <GroupedList
                sections={Object.entries({ applied, outdated, unapplied }).map(([key, data]) => ({
                    key,
                    title: t(`requests.open.${key}`),
                    data: sortBy(data, ['start']),
                }))}
                renderItem={(shift) => (
                    <ShiftItem shift={shift} isSelected={shift.id === selectedId} onPress={() => onSelect(shift)}>
                        {applicantCounts[shift.id] > 0 ? (
                            <StatusLabel
                                tone="info"
                                label={t('requests.open.applicantCount', { count: applicantCounts[shift.id] })}
                            />
                        ) : null}
                        {shift.isPublished === false ? <StatusLabel label={t('requests.open.draft')} /> : null}
                    </ShiftItem>
                )}
                emptyState={
                    <MessageState
                        icon="users"
                        title={t('requests.open.empty')}
                        message={t('requests.open.emptyMessage')}
                    />
                }
            />
        </QueryBoundary>
    );
};

export default OpenShiftList;
