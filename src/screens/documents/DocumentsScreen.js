import { DOCUMENT_STATUSES } from '@smena/functions/domain/documents/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ButtonRow from '../../components/ButtonRow';
import FilterPills from '../../components/FilterPills';
import GroupedList from '../../components/GroupedList';
import CodeScanner from '../../components/media/CodeScanner';
import MessageState from '../../components/MessageState';
import NoSearchResults from '../../components/NoSearchResults';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenLayout from '../../components/ScreenLayout';
import SearchInput from '../../components/SearchInput';
import Spinner from '../../components/Spinner';
import SplitLayout from '../../components/SplitLayout';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useStableCallback } from '../../hooks/useStableCallback';
import { matchDocument } from '../../services/documents.service';
import DocumentDetail from './DocumentDetail';
import DocumentListItem from './DocumentListItem';
import { useDocumentList } from './useDocumentList';

const EmptyList = ({ query, status, isSearching }) => {
    const { t } = useTranslation();
    if (query.trim()) {
        return isSearching ? <Spinner /> : <NoSearchResults />;
    }
    const textKey = status ? 'documents.emptyStatus' : 'documents.empty';
    return <MessageState icon="file-text" title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />;
};

const DocumentsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const isTablet = useIsTablet();
    const [status, setStatus] = useState(null);
    const [query, setQuery] = useState('');
    const [selection, setSelection] = useState(null);
    const [isScanning, setIsScanning] = useState(false);
    const list = useDocumentList(status, query);
    const statusOptions = [
        { value: null, label: t('documents.all') },
        ...DOCUMENT_STATUSES.map((value) => ({ value, label: t(`documents.status.${value}`) })),
    ];

    const openDocument = (params) => (isTablet ? setSelection(params) : navigation.navigate('Document', params));
    const openMatch = useStableCallback(({ documentId }) => {
        if (isScanning) {
            setIsScanning(false);
            openDocument({ documentId });
            navigation.navigate('SignedOriginal', { documentId });
        }
    });
    return (
        <ScreenLayout title={t('documents.title')}>
            <SplitLayout
                detail={
                    selection ? (
                        <DocumentDetail key={selection.documentId} {...selection} />
                    ) : (
                        <MessageState icon="file-text" tone="secondary" title={t('documents.select')} />
                    )
                }
            >
                <View className="px-4 pb-1 pt-3">
                    <SearchInput label={t('documents.search')} value={query} onChange={setQuery} />
                </View>
                <FilterPills
                    label={t('documents.statusFilter')}
                    options={statusOptions}
                    value={status}
                    onChange={setStatus}
                />
                <QueryBoundary queries={[list]}>
                    <GroupedList
                        sections={[{ key: 'documents', data: list.records }]}
                        renderItem={(record) => (
                            <DocumentListItem
                                record={record}
                                isSelected={isTablet ? record.id === selection?.documentId : false}
                                onPress={() => openDocument({ documentId: record.id, listedRecord: record })}
                            />
                        )}
                        emptyState={<EmptyList query={query} status={status} isSearching={list.isSearching} />}
                        onEndReached={list.loadMore}
                    />
                </QueryBoundary>
                <ScreenFooter>
                    <ButtonRow>
                        <ActionButton
                            requiresConnection
                            variant="secondary"
                            label={t('documents.generate.title')}
                            onPress={() => navigation.navigate('GenerateDocument')}
                        />
                        <ActionButton
                            requiresConnection
                            icon="maximize"
                            label={t('documents.scan.title')}
                            onPress={() => setIsScanning(true)}
                        />
                    </ButtonRow>
                </ScreenFooter>
            </SplitLayout>
            {isScanning ? (
                <CodeScanner
                    format="qr"
                    title={t('documents.scan.title')}
                    hint={t('documents.scan.hint')}
                    fallback={{ message: t('documents.scan.fallback'), label: t('documents.scan.openList') }}
                    onScan={(qrCode) => matchDocument(qrCode).then(openMatch)}
                    onClose={() => setIsScanning(false)}
                />
            ) : null}
        </ScreenLayout>
    );
};

export default DocumentsScreen;
