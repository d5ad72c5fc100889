import { findOpenShiftProblem } from '@smena/functions/domain/shiftRequests';
import { partition } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import GroupedList from '../../components/GroupedList';
import InlineAlert from '../../components/InlineAlert';
import ListSection from '../../components/ListSection';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import SectionBoundary from '../../components/SectionBoundary';
import { useCommandQuery } from '../../hooks/useCommandQuery';
import { useListedRecord } from '../../hooks/useListedRecord';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import {
    closeApplications,
    getApplicantRankingQuery,
    getApplicationsQuery,
    getShiftQuery,
} from '../../services/shiftRequest.service';
import { requestConfirmation } from '../../stores/overlay.store';
import ApplicantRow from './ApplicantRow';
import CoverSheet from './CoverSheet';
import ShiftItem from './ShiftItem';
import { useCandidateText } from './useCandidateText';
import { useScheduleVersion } from './useScheduleVersion';

const buildSections = (t, applications, candidates) => {
    const [pending, answered] = partition(applications, ({ status }) => status === 'pending');
    const ranked = candidates.flatMap((candidate) =>
        pending
            .filter(({ employeeId }) => employeeId === candidate.employeeId)
            .map((application) => ({ application, candidate })),
    );
    const unranked = pending.filter((application) => !ranked.some((row) => row.application === application));
    return [
        ...['available', 'warning', 'blocked'].map((fit) => ({
            key: fit,
            title: t(`schedule.fit.${fit}`),
            data: ranked.filter(({ candidate }) => candidate.fit === fit),
        })),
        ...Object.entries({ applicants: unranked, answered }).map(([key, group]) => ({
            key,
            title: t(`requests.open.${key}`),
            data: group.map((application) => ({ application })),
        })),
    ];
};

/** An open shift and its ranked applicants. Applications stay listed after the shift is filled or deleted. */
const OpenShiftDetail = ({ id, listedRecord }) => {
    const { t } = useTranslation();
    const now = useNow();
    const [isFindingCover, setIsFindingCover] = useState(false);
    const shiftQuery = useListedRecord(getShiftQuery(id), listedRecord?.isOpen ? listedRecord : undefined);
    const applicationsQuery = useSubscription(getApplicationsQuery(id));
    const applications = applicationsQuery.data ?? [];
    const pendingIds = applications.filter(({ status }) => status === 'pending').map((application) => application.id);
    const shift = shiftQuery.data;
    const summary = shift ?? applications.find((application) => application.shift)?.shift;
    const problem = shift || shiftQuery.error === 'denied' ? findOpenShiftProblem(shift, now) : null;
    const isAssignable = Boolean(shift) && !problem;
    const revision = [useScheduleVersion(shift), ...pendingIds].join();
    const hasRanking = isAssignable && pendingIds.length > 0;
    const describeCandidate = useCandidateText(shift);
    const ranking = useCommandQuery(hasRanking ? getApplicantRankingQuery(id) : null, revision);

    const answerApplicants = async () => {
        const title = t('requests.open.close');
        if (
            await requestConfirmation({
                title,
                message: t('requests.open.closeMessage'),
                confirmLabel: title,
                isDestructive: true,
            })
        ) {
            await closeApplications(id);
        }
    };
    if (!summary) {
        return <QueryBoundary queries={[shiftQuery]} />;
    }
    const header = (
        <>
            <ListSection>
                <ShiftItem icon="clock" shift={summary} />
            </ListSection>
            {shift?.employeeId ? (
                <InlineAlert tone="success" message={t('requests.assigned', { name: shift.employeeName })} />
            ) : null}
            {problem && !shift?.employeeId ? (
                <InlineAlert tone="warning" message={t(`requests.problems.${problem}`)} />
            ) : null}
            {hasRanking ? <SectionBoundary title={t('schedule.check.title')} query={ranking} /> : null}
        </>
    );
    return (
        <>
            <GroupedList
                header={header}
                sections={buildSections(t, applications, ranking.data?.candidates ?? [])}
                getItemKey={({ application }) => application.id}
                renderItem={(row) => <ApplicantRow {...row} describeCandidate={describeCandidate} />}
                emptyState={
                    <QueryBoundary queries={[applicationsQuery]}>
                        {isAssignable ? (
                            <MessageState
                                icon="users"
                                title={t('requests.open.unapplied')}
                                message={t('requests.open.unappliedMessage')}
                            />
                        ) : null}
                    </QueryBoundary>
                }
            />
            {isAssignable || pendingIds.length > 0 ? (
                <ScreenFooter>
                    <ButtonRow>
                        {pendingIds.length > 0 ? (
                            <ActionButton
                                requiresConnection
                                variant="danger"
                                label={t('requests.open.close')}
                                onPress={answerApplicants}
                            />
                        ) : null}
                        {isAssignable ? (
                            <ActionButton
                                variant="secondary"
                                label={t('requests.cover.action')}
                                onPress={() => setIsFindingCover(true)}
                            />
                        ) : null}
                    </ButtonRow>
                </ScreenFooter>
            ) : null}
            {isFindingCover ? (
                <CoverSheet scheduleId={summary.scheduleId} shiftId={id} onClose={() => setIsFindingCover(false)} />
            ) : null}
        </>
    );
};

export default OpenShiftDetail;
