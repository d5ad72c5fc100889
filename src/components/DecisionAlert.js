import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/useFormatters';
import { describeDecision, STATUS_TONES } from '../utils/decisionText';
import { getDeviceDate } from '../utils/deviceDate';
import { joinDetails } from '../utils/text';
import InlineAlert from './InlineAlert';

/** Who decided `request`, and when. It renders nothing for a pending one. */
const DecisionAlert = ({ request }) => {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { status, decidedAt } = request;
    if (status === 'pending') {
        return null;
    }
    const dateText = decidedAt && status !== 'cancelled' && formatDate(getDeviceDate(decidedAt), 'dayMonthYear');
    return <InlineAlert tone={STATUS_TONES[status]} message={joinDetails(describeDecision(t, request), dateText)} />;
};

export default DecisionAlert;
