import { useTranslation } from 'react-i18next';
import TransferProgress from '../../../components/media/TransferProgress';
import StatusLabel from '../../../components/StatusLabel';
import { useIsOffline } from '../../../stores/connection.store';

/** The progress of `transfer`, or why nothing is being sent. */
const PendingStatus = ({ transfer }) => {
    const { t } = useTranslation();
    if (useIsOffline()) {
        return <StatusLabel tone="warning" label={t('equipment.queue.offline')} />;
    }
    return transfer ? (
        <TransferProgress label={t('media.uploading')} fraction={transfer.fraction} />
    ) : (
        <StatusLabel label={t('equipment.queue.waiting')} />
    );
};

export default PendingStatus;
