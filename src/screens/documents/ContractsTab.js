import { useNavigation } from '@react-navigation/native';
import { getContractState } from '@smena/functions/domain/documents/records';
import { getFullName } from '@smena/functions/domain/records';
import { countDaysBetween } from '@smena/functions/domain/time';
import { orderBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import ListItem from '../../components/ListItem';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import StatusLabel from '../../components/StatusLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSubscription } from '../../hooks/useSubscription';
import { getContractsQuery } from '../../services/documents.service';
import { getDeviceDate } from '../../utils/deviceDate';
import { joinDetails } from '../../utils/text';

const STATE_TONES = { active: 'success', ending: 'warning', upcoming: 'info', ended: 'secondary' };

const ContractListItem = ({ contract, today, onOpen }) => {
    const { t } = useTranslation();
    const { formatDate, formatDateRange } = useFormatters();
    const { type, start, end, fileUrl } = contract;
    const state = getContractState(contract, today);
    const period = end
        ? formatDateRange(start, end, 'dayMonthYear')
        : t('documents.contracts.openEnded', { date: formatDate(start, 'dayMonthYear') });
    const stateKey = end === today ? 'documents.contracts.endsToday' : `documents.contracts.state.${state}`;
    return (
        <ListItem
            icon="file-text"
            title={type}
            subtitle={joinDetails(period, !fileUrl && t('documents.contracts.noFile'))}
            onPress={fileUrl ? onOpen : null}
        >
            <StatusLabel
                tone={STATE_TONES[state]}
                label={t(stateKey, { count: countDaysBetween(today, end ?? today) })}
            />
        </ListItem>
    );
};

const ContractsTab = ({ employee }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = getDeviceDate(useNow());
    const query = useSubscription(getContractsQuery(employee.id));
    const openContract = ({ type, fileUrl }) =>
        navigation.navigate('FileViewer', { title: joinDetails(type, getFullName(employee)), sources: [fileUrl] });
    return (
        <QueryBoundary queries={[query]}>
            <GroupedList
                sections={[{ key: 'contracts', data: orderBy(query.data ?? [], ['start'], ['desc']) }]}
                renderItem={(contract) => (
                    <ContractListItem contract={contract} today={today} onOpen={() => openContract(contract)} />
                )}
                emptyState={
                    <MessageState
                        icon="file-text"
                        title={t('documents.contracts.empty.title')}
                        message={t('documents.contracts.empty.message')}
                    />
                }
            />
        </QueryBoundary>
    );
};

export default ContractsTab;
