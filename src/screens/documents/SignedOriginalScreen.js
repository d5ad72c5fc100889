import { isAlreadySigned } from '@smena/functions/domain/documents/records';
import { assertOriginalFiles } from '@smena/functions/domain/documents/signedOriginal';
import { MAX_SIGNED_PAGE_COUNT } from '@smena/functions/domain/limits';
import { PDF_TYPE } from '@smena/functions/domain/media';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ActionButton from '../../components/ActionButton';
import ListSection from '../../components/ListSection';
import AttachmentField from '../../components/media/AttachmentField';
import TransferProgress from '../../components/media/TransferProgress';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import UnavailableState from '../../components/UnavailableState';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftScreenForm } from '../../hooks/useDraftForm';
import { useSubscription } from '../../hooks/useSubscription';
import { attachSignedOriginal, getDocumentQuery, uploadOriginalFiles } from '../../services/documents.service';
import { requestConfirmation } from '../../stores/overlay.store';
import { showToast } from '../../utils/feedback';
import RestoredDraftAlert from '../outbox/RestoredDraftAlert';
import { withRestart } from '../outbox/withRestart';
import DocumentListItem from './DocumentListItem';

/** The draft consists of its files. */
const formSchema = z.object({});

const SignedOriginalScreen = ({ route, onRestart }) => {
    const { t } = useTranslation();
    const { documentId } = route.params;
    const query = useSubscription(getDocumentQuery(documentId));
    const record = query.data;
    const form = useDraftScreenForm(
        formSchema,
        {},
        { command: 'attachSignedOriginal', params: { documentId, employeeId: record?.employeeId } },
    );
    const { draft, handleSubmit, formState } = form;
    const { files } = draft;
    const [uploadedFraction, setUploadedFraction] = useState(null);
    const isUploading = uploadedFraction !== null;
    const closeScreen = useCloseScreen();
    const isDiscardedRef = useRef(false);
    useEffect(() => {
        isDiscardedRef.current = false;
        return () => {
            isDiscardedRef.current = true;
        };
    }, []);

    const confirmReplacement = () =>
        requestConfirmation({
            title: t('documents.original.confirm.title'),
            message: t('documents.original.confirm.message'),
            confirmLabel: t('documents.original.confirm.action'),
        });
    const submitFiles = async () => {
        const isReplacement = isAlreadySigned(record);
        if (files.length === 0 || (isReplacement && !(await confirmReplacement()))) {
            return;
        }
        try {
            setUploadedFraction(0);
            const urls = await uploadOriginalFiles(documentId, files, setUploadedFraction);
            if (!isDiscardedRef.current) {
                await draft.submit(() => attachSignedOriginal(documentId, urls, isReplacement));
                showToast(t('documents.original.done'));
                closeScreen();
            }
        } catch (error) {
            setUploadedFraction(null);
            if (!isDiscardedRef.current) {
                throw error;
            }
        }
    };
    const footer = (
        <>
            {isUploading ? <TransferProgress label={t('media.uploading')} fraction={uploadedFraction} /> : null}
            <ActionButton
                requiresConnection
                label={t('documents.original.upload')}
                onPress={handleSubmit(submitFiles)}
            />
        </>
    );
    return (
        <ScreenLayout title={t('documents.files.original')} footer={record ? footer : null}>
            <QueryBoundary queries={[query]}>
                {record ? (
                    <ScrollContent>
                        <RestoredDraftAlert form={form} onRestart={onRestart} />
                        <ListSection>
                            <DocumentListItem record={record} />
                        </ListSection>
                        <AttachmentField
                            label={t('documents.original.pages')}
                            hint={t('documents.original.hint')}
                            error={
                                formState.isSubmitted && files.length === 0 ? t('documents.original.required') : null
                            }
                            files={files}
                            maxCount={files[0]?.contentType === PDF_TYPE ? 1 : MAX_SIGNED_PAGE_COUNT}
                            getFileLabel={(number) => t('documents.original.page', { number })}
                            isDisabled={isUploading}
                            onAdd={(source) => draft.addFile(source, assertOriginalFiles)}
                            onRemove={draft.removeFile}
                        />
                    </ScrollContent>
                ) : (
                    <UnavailableState />
                )}
            </QueryBoundary>
        </ScreenLayout>
    );
};

export default withRestart(SignedOriginalScreen);
