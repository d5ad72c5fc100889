import { useNavigation } from '@react-navigation/native';
import { CommandError } from '@smena/functions/domain/CommandError';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServices } from '../../context/appServices';
import { pickFileSources } from '../../services/pickedFile.service';
import { requestConfirmation } from '../../stores/overlay.store';
import { describeError } from '../../utils/feedback';
import { joinDetails } from '../../utils/text';
import ActionButton from '../ActionButton';
import ButtonRow from '../ButtonRow';
import FieldFrame from '../FieldFrame';
import MediaTile from './MediaTile';
import PhotoCamera from './PhotoCamera';

/** Collects up to `maxCount` files from the camera or storage. `onAdd(source)` stores one, or rejects with a refusal. */
const AttachmentField = ({
    label,
    hint,
    error,
    files,
    maxCount,
    getFileLabel,
    isDisabled = false,
    onAdd,
    onRemove,
}) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isCameraOpen, setIsCameraOpen] = useState(false);
    const [importError, setImportError] = useState(null);
    const isAddingDisabled = isDisabled || files.length >= maxCount;

    const openCamera = () => {
        setImportError(null);
        setIsCameraOpen(true);
    };
    const chooseFiles = async () => {
        setIsCameraOpen(false);
        setImportError(null);
        const sources = await pickFileSources(getServices());
        if (files.length + sources.length > maxCount) {
            setImportError(new CommandError('too_many_files', `file count exceeds ${maxCount}`, { limit: maxCount }));
            return;
        }
        for (const source of sources) {
            await onAdd(source).catch(setImportError);
        }
    };
    const removeFile = async (file, name) => {
        const title = t('media.remove', { name });
        if (await requestConfirmation({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
            setImportError(null);
            await onRemove(file);
        }
    };
    return (
        <FieldFrame
            label={joinDetails(label, t('media.position', { current: files.length, total: maxCount }))}
            hint={hint}
            error={importError ? describeError(importError) : error}
        >
            {files.length > 0 ? (
                <View className="flex-row flex-wrap pb-1.5">
                    {files.map((file, index) => (
                        <MediaTile
                            key={file.id}
                            source={file}
                            label={getFileLabel(index + 1)}
                            onPress={() => navigation.navigate('FileViewer', { title: label, sources: files, index })}
                            onRemove={isDisabled ? null : () => removeFile(file, getFileLabel(index + 1))}
                        />
                    ))}
                </View>
            ) : null}
            <ButtonRow>
                <ActionButton
                    variant="secondary"
                    icon="camera"
                    iconTone="accent"
                    label={t('media.takePhoto')}
                    isDisabled={isAddingDisabled}
                    onPress={openCamera}
                />
                <ActionButton
                    variant="secondary"
                    icon="paperclip"
                    iconTone="accent"
                    label={t('media.chooseFile')}
                    isDisabled={isAddingDisabled}
                    onPress={chooseFiles}
                />
            </ButtonRow>
            {isCameraOpen ? (
                <PhotoCamera
                    title={label}
                    photoCount={files.length}
                    maxPhotoCount={maxCount}
                    onCapture={onAdd}
                    onChooseFiles={chooseFiles}
                    onClose={() => setIsCameraOpen(false)}
                />
            ) : null}
        </FieldFrame>
    );
};

export default AttachmentField;
