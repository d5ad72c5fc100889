import { buildFileName, PDF_TYPE } from '@smena/functions/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ErrorState from '../../../components/ErrorState';
import IconAction from '../../../components/IconAction';
import TransferProgress from '../../../components/media/TransferProgress';
import { useMediaFile } from '../../../components/media/useMediaFile';
import NotCachedState from '../../../components/NotCachedState';
import ScreenLayout from '../../../components/ScreenLayout';
import Spinner from '../../../components/Spinner';
import { getServices } from '../../../context/appServices';
import { describeError, showToast } from '../../../utils/feedback';
import ZoomableImage from './ZoomableImage';

const FileContent = ({ title, media: { file, uri, error, fraction, retry, reportUnreadable } }) => {
    const { t } = useTranslation();
    if (error?.reason === 'offline') {
        return <NotCachedState />;
    }
    if (error) {
        return <ErrorState title={t('media.viewer.failed')} message={describeError(error)} onRetry={retry} />;
    }
    if (!file) {
        return (
            <View className="w-60 flex-1 justify-center self-center">
                {fraction > 0 ? (
                    <TransferProgress label={t('media.downloading')} fraction={fraction} />
                ) : (
                    <Spinner size="large" />
                )}
            </View>
        );
    }
    const FileView = file.contentType === PDF_TYPE ? getServices().PdfView : ZoomableImage;
    return <FileView key={uri} uri={uri} label={title} onError={reportUnreadable} />;
};

/** Route parameters: `title`, `sources` (MediaSources) and the `index` of the one to show first. */
const FileViewerScreen = ({ route }) => {
    const { t } = useTranslation();
    const { title, sources } = route.params;
    const [index, setIndex] = useState(route.params.index ?? 0);
    const media = useMediaFile(sources[index]);
    const { file } = media;
    const { saveFile, shareFile } = getServices().fileDialogs;
    const getFileName = () => buildFileName(sources.length > 1 ? `${index + 1} ${title}` : title, file.contentType);
    const saveCurrentFile = async () => (await saveFile(file, getFileName())) && showToast(t('media.viewer.saved'));
    const pager = (
        <View className="flex-row items-center justify-between">
            <IconAction
                isOutlined
                icon="chevron-left"
                label={t('media.viewer.previous')}
                isDisabled={index === 0}
                onPress={() => setIndex(index - 1)}
            />
            <AppText variant="strong">{t('media.position', { current: index + 1, total: sources.length })}</AppText>
            <IconAction
                isOutlined
                icon="chevron-right"
                label={t('media.viewer.next')}
                isDisabled={index === sources.length - 1}
                onPress={() => setIndex(index + 1)}
            />
        </View>
    );
    return (
        <ScreenLayout
            title={t('media.viewer.title')}
            subtitle={title}
            actions={[
                { icon: 'download', label: t('media.viewer.save'), isDisabled: !file, onPress: saveCurrentFile },
                {
                    icon: 'share',
                    label: t('media.viewer.share'),
                    isDisabled: !file,
                    onPress: () => shareFile(file, getFileName()),
                },
            ]}
            footer={sources.length > 1 ? pager : null}
        >
            <FileContent title={title} media={media} />
        </ScreenLayout>
    );
};

export default FileViewerScreen;
