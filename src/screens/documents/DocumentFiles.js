import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import { useFormatters } from '../../hooks/useFormatters';
import { getDeviceDate } from '../../utils/deviceDate';
import { joinDetails } from '../../utils/text';

const DocumentFiles = ({ record }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const formatInstant = (instant) => instant && formatDate(getDeviceDate(instant), 'dayMonthYear');
    const files = [
        {
            url: record.copyUrl,
            icon: 'file-text',
            title: t('documents.files.copy'),
            subtitle: t('documents.files.copyHint'),
        },
        {
            url: record.signedUrl,
            icon: 'edit-3',
            title: t('documents.files.original'),
            subtitle: formatInstant(record.signedAt),
        },
        ...[...record.previousOriginals].reverse().map(({ url, replacedAt }) => ({
            url,
            icon: 'archive',
            title: t('documents.files.previous'),
            subtitle: t('documents.files.replacedOn', { date: formatInstant(replacedAt) }),
        })),
    ];
    const openFile = (url) =>
        navigation.navigate('FileViewer', { title: joinDetails(record.title, record.employeeName), sources: [url] });
    return (
        <ListSection title={t('documents.files.title')}>
            {files.map(({ url, icon, title, subtitle }, index) => (
                <ListItem
                    key={index}
                    icon={icon}
                    title={title}
                    subtitle={url ? subtitle : t('documents.files.notAttached')}
                    onPress={url ? () => openFile(url) : null}
                />
            ))}
        </ListSection>
    );
};

export default DocumentFiles;
