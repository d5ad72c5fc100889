import { useTranslation } from 'react-i18next';
import MetricRow from './MetricRow';

const COUNT_TONES = { scheduled: 'primary', present: 'primary', late: 'warning', absent: 'danger' };

/** The counts of a location status. */
const StaffCounts = ({ status }) => {
    const { t } = useTranslation();
    return (
        <MetricRow
            metrics={Object.entries(COUNT_TONES).map(([field, tone]) => ({
                label: t(`home.counts.${field}`),
                value: status[field],
                tone: status[field] > 0 ? tone : 'primary',
            }))}
        />
    );
};

export default StaffCounts;
