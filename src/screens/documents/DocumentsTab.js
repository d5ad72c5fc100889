import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import { usePagedSubscription } from '../../hooks/useSubscription';
import { getEmployeeDocumentsQuery } from '../../services/documents.service';
import DocumentListItem from './DocumentListItem';

const DocumentsTab = ({ employee }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = usePagedSubscription(getEmployeeDocumentsQuery(employee.id));
    return (
        <>
            <QueryBoundary queries={[query]}>
                <GroupedList
                    sections={[{ key: 'documents', data: query.data }]}
                    renderItem={(record) => (
                        <DocumentListItem
                            record={record}
                            hasEmployeeName={false}
                            onPress={() =>
                                navigation.navigate('Document', { documentId: record.id, listedRecord: record })
                            }
                        />
                    )}
                    emptyState={
                        <MessageState
                            icon="file-text"
                            title={t('documents.empty.title')}
                            message={t('documents.empty.message')}
                        />
                    }
                    onEndReached={query.loadMore}
                />
            </QueryBoundary>
            <ScreenFooter>
                <ActionButton
                    requiresConnection
                    label={t('documents.generate.title')}
                    onPress={() => navigation.navigate('GenerateDocument', { employeeId: employee.id })}
                />
            </ScreenFooter>
        </>
    );
};

export default DocumentsTab;
