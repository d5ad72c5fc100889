import { useTranslation } from 'react-i18next';
import { describeStatus, STATUS_TONES } from '../utils/decisionText';
import StatusLabel from './StatusLabel';

const RequestStatus = ({ status, deciderName }) => {
    const { t } = useTranslation();
    return <StatusLabel tone={STATUS_TONES[status]} label={describeStatus(t, status, deciderName)} />;
};

export default RequestStatus;
