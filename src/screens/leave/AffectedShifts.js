import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocations } from '../../hooks/useOrganization';
import { joinDetails } from '../../utils/text';
import CollapsedSection from './CollapsedSection';

/** What approving leave does to `shifts`, the result of `previewLeave`. */
const AffectedShifts = ({ shifts }) => {
    const { t } = useTranslation();
    const { formatInterval } = useFormatters();
    const { byId: locationsById } = useLocations();
    const [publishedShifts, draftShifts] = partition(shifts, ({ isPublished }) => isPublished);
    const renderShift = (shift) => (
        <ListItem
            key={shift.id}
            icon="clock"
            title={formatInterval(shift, shift.timeZone)}
            subtitle={joinDetails(
                shift.role,
                locationsById.get(shift.locationId)?.name ?? t('schedule.check.otherLocation'),
            )}
        />
    );
    return shifts.length === 0 ? (
        <ListSection title={t('leave.shifts.title')}>
            <ListItem tone="secondary" title={t('leave.shifts.none')} />
        </ListSection>
    ) : (
        <>
            <CollapsedSection title={t('leave.shifts.published')} items={publishedShifts} renderItem={renderShift} />
            <CollapsedSection title={t('leave.shifts.draft')} items={draftShifts} renderItem={renderShift} />
        </>
    );
};

export default AffectedShifts;
