import { useTranslation } from 'react-i18next';
import StatusLabel from '../../components/StatusLabel';

const STATUS_TONES = {
    draft: 'secondary',
    issued: 'info',
    awaiting_signature: 'warning',
    signed: 'success',
    archived: 'secondary',
};

const DocumentStatusLabel = ({ status }) => {
    const { t } = useTranslation();
    return <StatusLabel tone={STATUS_TONES[status]} label={t(`documents.status.${status}`)} />;
};

export default DocumentStatusLabel;
