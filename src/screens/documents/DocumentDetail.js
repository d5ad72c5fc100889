import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_STATUSES } from '@smena/functions/domain/documents/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import OptionSheet from '../../components/OptionSheet';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import Spinner from '../../components/Spinner';
import UnavailableState from '../../components/UnavailableState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubscription } from '../../hooks/useSubscription';
import { getDocumentQuery, updateDocumentStatus } from '../../services/documents.service';
import { showToast } from '../../utils/feedback';
import DocumentFiles from './DocumentFiles';
import DocumentListItem from './DocumentListItem';

const DocumentContent = ({ record }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isChoosingStatus, setIsChoosingStatus] = useState(false);
    const [changeStatus, isChangingStatus] = useAsyncAction(async (status) => {
        await updateDocumentStatus(record.id, status);
        showToast(t('documents.statusChanged', { status: t(`documents.status.${status}`) }));
    });
    return (
        <>
            <ScrollContent>
                <ListSection>
                    <DocumentListItem
                        record={record}
                        hasEmployeeName={false}
                        trailing={isChangingStatus ? <Spinner /> : null}
                    />
                    <ListItem
                        leading={<InitialsAvatar name={record.employeeName} />}
                        title={record.employeeName}
                        onPress={() => navigation.navigate('EmployeeProfile', { employeeId: record.employeeId })}
                    />
                </ListSection>
                <DocumentFiles record={record} />
            </ScrollContent>
            <ScreenFooter>
                <ButtonRow>
                    <ActionButton
                        requiresConnection
                        variant="secondary"
                        label={t('documents.changeStatus')}
                        isDisabled={isChangingStatus}
                        onPress={() => setIsChoosingStatus(true)}
                    />
                    <ActionButton
                        requiresConnection
                        variant={record.signedUrl ? 'secondary' : 'primary'}
                        label={t(record.signedUrl ? 'documents.original.replace' : 'documents.original.attach')}
                        onPress={() => navigation.navigate('SignedOriginal', { documentId: record.id })}
                    />
                </ButtonRow>
            </ScreenFooter>
            {isChoosingStatus ? (
                <OptionSheet
                    title={t('documents.changeStatus')}
                    options={DOCUMENT_STATUSES.map((value) => ({ value, label: t(`documents.status.${value}`) }))}
                    value={record.status}
                    onSelect={(status) => status !== record.status && changeStatus(status)}
                    onClose={() => setIsChoosingStatus(false)}
                />
            ) : null}
        </>
    );
};

/** `listedRecord`, the copy that a list already has, is shown until the document's own listener answers. */
const DocumentDetail = ({ documentId, listedRecord }) => {
    const state = useSubscription(getDocumentQuery(documentId));
    const query = state.data === undefined && state.error !== 'denied' ? { ...state, data: listedRecord } : state;
    return (
        <QueryBoundary queries={[query]}>
            {query.data ? <DocumentContent record={query.data} /> : <UnavailableState />}
        </QueryBoundary>
    );
};

export default DocumentDetail;
