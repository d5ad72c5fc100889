import { useNavigation } from '@react-navigation/native';
import { getFullName } from '@smena/functions/domain/records';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import IconAction from '../../components/IconAction';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import StatusLabel from '../../components/StatusLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useEmployees } from '../../hooks/useOrganization';
import { removeRequest } from '../../services/request.service';
import { discardDraft, getDraftSubject } from '../../stores/formDrafts';
import { useOutboxStore } from '../../stores/outbox.store';
import { usePhotoQueueStore } from '../../stores/photoQueue.store';
import { useManagerId } from '../../stores/session.store';
import { getDeviceDate } from '../../utils/deviceDate';
import { confirmDiscard } from '../../utils/feedback';
import { joinDetails } from '../../utils/text';
import { COMMAND_TARGETS } from './commandTargets';
import { useInterruptedRequests } from './useInterruptedRequests';
import { useRequestOutcome } from './useRequestOutcome';

const STATUS_TONES = {
    draft: 'info',
    pending: 'warning',
    unknown: 'warning',
    notApplied: 'danger',
    applied: 'success',
};

const OutboxRow = ({ draft, request, status }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const managerId = useManagerId();
    const { formatDate } = useFormatters();
    const { command } = draft ?? request;
    const subject = draft ? getDraftSubject(draft) : request.params;
    const employee = useEmployees().byId.get(subject.employeeId);
    const { icon, getRoute } = COMMAND_TARGETS[command];
    const title = t(`outbox.commands.${command}`);
    const timeText = request
        ? t('outbox.sentAt', {
              date: formatDate(getDeviceDate(request.sentAt), 'dayMonth'),
              time: lightFormat(request.sentAt, 'HH:mm'),
          })
        : subject.date && formatDate(subject.date, 'weekdayDayMonth');

    const openEntry = () => {
        const [routeName, params] = status === 'applied' ? ['Activity'] : getRoute(subject);
        navigation.navigate(routeName, draft ? { ...params, draftId: draft.id } : params);
    };
    const removeEntry = async () => {
        if (!draft || (await confirmDiscard())) {
            await Promise.all([
                draft && discardDraft(managerId, draft.id),
                request && removeRequest(managerId, request),
            ]);
        }
    };
    return (
        <ListItem
            icon={icon}
            title={title}
            subtitle={joinDetails(employee && getFullName(employee), timeText)}
            onPress={openEntry}
            actions={
                status === 'pending' ? null : (
                    <IconAction icon="x" label={t('outbox.remove', { title })} onPress={removeEntry} />
                )
            }
        >
            <StatusLabel tone={STATUS_TONES[status]} label={t(`outbox.status.${status}`)} />
        </ListItem>
    );
};

const RequestRow = (props) => <OutboxRow {...props} status={useRequestOutcome(props.request).outcome} />;

/** Lists on Home the outcome of each request that got no reply, and the forms that were not finished. */
const OutboxSection = () => {
    const { t } = useTranslation();
    const requests = useInterruptedRequests().filter(({ command }) => COMMAND_TARGETS[command]);
    const photoQueueDraftIds = Object.values(usePhotoQueueStore((state) => state.drafts)).map(({ id }) => id);
    const drafts = Object.entries(useOutboxStore((state) => state.drafts))
        .map(([id, draft]) => ({ id, ...draft }))
        .filter(({ command }) => COMMAND_TARGETS[command]);
    const unsentDrafts = drafts.filter(
        ({ id }) => !photoQueueDraftIds.includes(id) && !requests.some(({ draftId }) => draftId === id),
    );
    if (requests.length + unsentDrafts.length === 0) {
        return null;
    }
    return (
        <ListSection title={t('outbox.title')}>
            {requests.map((request) => (
                <RequestRow
                    key={request.requestId}
                    request={request}
                    draft={drafts.find(({ id }) => id === request.draftId)}
                />
            ))}
            {unsentDrafts.map((draft) => (
                <OutboxRow key={draft.id} draft={draft} status="draft" />
            ))}
        </ListSection>
    );
};

export default OutboxSection;
