import ContractsTab from './ContractsTab';
import DocumentScreen from './DocumentScreen';
import DocumentsScreen from './DocumentsScreen';
import DocumentsTab from './DocumentsTab';
import GenerateDocumentScreen from './GenerateDocumentScreen';
import SignedOriginalScreen from './SignedOriginalScreen';
import FileViewerScreen from './viewer/FileViewerScreen';
import TemporaryFileCleanup from './viewer/TemporaryFileCleanup';

export default {
    screens: {
        Documents: DocumentsScreen,
        Document: DocumentScreen,
        GenerateDocument: GenerateDocumentScreen,
        SignedOriginal: SignedOriginalScreen,
        FileViewer: FileViewerScreen,
    },
    shortcuts: [{ key: 'documents', order: 70, icon: 'file-text', labelKey: 'documents.title', route: 'Documents' }],
    sessionTasks: [{ key: 'temporaryFiles', order: 70, Component: TemporaryFileCleanup }],
    profileTabs: [
        { key: 'contracts', order: 30, labelKey: 'documents.contracts.title', Component: ContractsTab },
        { key: 'documents', order: 40, labelKey: 'documents.title', Component: DocumentsTab },
    ],
    profileActions: [
        {
            key: 'generateDocument',
            order: 70,
            icon: 'file-plus',
            labelKey: 'documents.generate.title',
            route: 'GenerateDocument',
        },
    ],
    targets: [{ key: 'document', order: 70, getRoute: (documentId) => ['Document', { documentId }] }],
};
