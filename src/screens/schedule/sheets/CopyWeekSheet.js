import { listEmployeeIds } from '@smena/functions/domain/schedule/changes';
import { copyWeek } from '@smena/functions/domain/schedule/copyWeek';
import { assertWeekShiftCount, buildDeletion } from '@smena/functions/domain/schedule/operations';
import { addDaysToDate } from '@smena/functions/domain/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import ActionButton from '../../../components/ActionButton';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import ListSection from '../../../components/ListSection';
import PeriodStepper from '../../../components/PeriodStepper';
import SwitchItem from '../../../components/SwitchItem';
import { useEmployees } from '../../../hooks/useOrganization';
import { useScheduleText } from '../useScheduleText';
import { useWeekSchedule } from '../useWeekSchedule';
import ShiftReportSheet from './ShiftReportSheet';

const CopyWeekSheet = ({ editor, onClose }) => {
    const { t } = useTranslation();
    const { formatWeek, getHolderName } = useScheduleText();
    const { byId: employeesById } = useEmployees();
    const { location, week, shifts, people } = editor;
    const [weekOffset, setWeekOffset] = useState(-1);
    const [includesPeople, setIncludesPeople] = useState(true);
    const [replacesShifts, setReplacesShifts] = useState(true);
    const sourceWeekStart = addDaysToDate(week.weekStart, weekOffset * 7);
    const { shifts: sourceShifts, queries } = useWeekSchedule(location, sourceWeekStart);

    const { includeEmployees, checkedIds } = people;
    useEffect(() => includeEmployees(listEmployeeIds(sourceShifts)), [sourceShifts, includeEmployees]);
    const isLoading =
        queries.some(({ data }) => data === undefined) ||
        (includesPeople && listEmployeeIds(sourceShifts).some((id) => employeesById.has(id) && !checkedIds.has(id)));

    const copyShifts = async () => {
        assertWeekShiftCount(sourceShifts.length + (replacesShifts ? 0 : shifts.length));
        const { changes, vacancies } = copyWeek({
            sourceShifts,
            sourceWeekStart,
            includesPeople,
            context: people.checkContext,
            assignableIds: new Set(employeesById.keys()),
            createId: createUuid,
        });
        editor.applyChanges([...(replacesShifts ? shifts.map(buildDeletion) : []), ...changes]);
        onClose();
        if (vacancies.length > 0) {
            editor.openSheet(ShiftReportSheet, {
                title: t('schedule.copy.vacancies', { count: vacancies.length }),
                entries: vacancies
                    .map((vacancy) => ({
                        shift: vacancy.shift,
                        title: getHolderName(vacancy),
                        reason: t(`schedule.conflicts.${vacancy.reason}`),
                    }))
                    .sort((first, second) => first.shift.start - second.shift.start),
            });
        }
    };
    return (
        <BottomSheet
            title={t('schedule.copy.title')}
            subtitle={t('schedule.copy.target', { week: formatWeek(week.weekStart) })}
            onClose={onClose}
            footer={
                <ActionButton
                    requiresConnection
                    label={t('schedule.copy.action')}
                    isDisabled={isLoading || sourceShifts.length === 0}
                    onPress={copyShifts}
                />
            }
        >
            <PeriodStepper
                previousLabel={t('schedule.previousWeek')}
                nextLabel={t('schedule.nextWeek')}
                onStep={(step) => setWeekOffset(weekOffset + step || step)}
            >
                <AppText variant="button">{formatWeek(sourceWeekStart)}</AppText>
                <AppText variant="secondary">
                    {isLoading ? t('common.loading') : t('schedule.shiftCount', { count: sourceShifts.length })}
                </AppText>
            </PeriodStepper>
            <ListSection>
                <SwitchItem
                    title={t('schedule.copy.withPeople')}
                    subtitle={t('schedule.copy.withPeopleHint')}
                    value={includesPeople}
                    onChange={setIncludesPeople}
                />
                {shifts.length > 0 ? (
                    <SwitchItem
                        title={t('schedule.copy.replace')}
                        subtitle={t(replacesShifts ? 'schedule.copy.replaceHint' : 'schedule.copy.keepHint', {
                            number: shifts.length,
                        })}
                        value={replacesShifts}
                        onChange={setReplacesShifts}
                    />
                ) : null}
            </ListSection>
        </BottomSheet>
    );
};

export default CopyWeekSheet;
