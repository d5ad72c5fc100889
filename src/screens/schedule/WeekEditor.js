import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import OptionSheet from '../../components/OptionSheet';
import ScreenLayout from '../../components/ScreenLayout';
import { useLocations } from '../../hooks/useOrganization';
import { useStableCallback } from '../../hooks/useStableCallback';
import { undoEdit } from '../../stores/scheduleEditor.store';
import ShiftFormSheet from './sheets/ShiftFormSheet';
import WeekMenuSheet from './sheets/WeekMenuSheet';
import { useScheduleEditor } from './useScheduleEditor';
import WeekActions from './WeekActions';
import WeekBoard from './WeekBoard';

/** Below this width, the week's actions do not fit beside its name. */
const MIN_TOOLBAR_WIDTH = 1080;

/**
 * Owns the editor object that every part of the screen receives. It adds `openSheet(Sheet, props)`, which renders
 * a sheet with `editor` and `onClose`, and `focusShift(shiftId)`, which scrolls to a slot and marks it.
 */
const WeekEditor = ({ location, weekStart, onChangeWeek, onChangeLocation }) => {
    const { t } = useTranslation();
    const hasToolbar = useWindowDimensions().width >= MIN_TOOLBAR_WIDTH;
    const { records: locations } = useLocations();
    const [sheet, setSheet] = useState(null);
    const [focus, setFocus] = useState(null);
    const weekState = useScheduleEditor(location, weekStart);
    const { scheduleId, edits, shifts, isEditable } = weekState;
    const openSheet = useStableCallback((Sheet, props) => {
        setFocus(null);
        setSheet({ Sheet, props, scheduleId });
    });
    const editor = {
        ...weekState,
        focus,
        openSheet,
        focusShift: (shiftId) => setFocus({ shiftId }),
        changeWeek: onChangeWeek,
    };

    const chooseLocation = () =>
        openSheet(OptionSheet, {
            title: t('common.location'),
            options: locations.map(({ id, name, address }) => ({ value: id, label: name, description: address })),
            value: location.id,
            onSelect: onChangeLocation,
        });
    const weekActions = <WeekActions editor={editor} />;
    return (
        <ScreenLayout
            title={location.name}
            onPressTitle={locations.length > 1 ? chooseLocation : undefined}
            actions={[
                {
                    icon: 'rotate-ccw',
                    label: t('schedule.undo'),
                    isDisabled: !isEditable || edits.undoStack.length === 0,
                    onPress: () => undoEdit(scheduleId, shifts),
                },
                {
                    icon: 'plus',
                    tone: 'accent',
                    label: t('schedule.addShifts'),
                    isDisabled: !isEditable,
                    onPress: () => openSheet(ShiftFormSheet),
                },
                { icon: 'more-horizontal', label: t('common.moreActions'), onPress: () => openSheet(WeekMenuSheet) },
            ]}
            footer={hasToolbar ? null : weekActions}
        >
            <WeekBoard editor={editor} toolbarActions={hasToolbar ? weekActions : null} />
            {sheet?.scheduleId === scheduleId ? (
                <sheet.Sheet editor={editor} onClose={() => setSheet(null)} {...sheet.props} />
            ) : null}
        </ScreenLayout>
    );
};

export default WeekEditor;
