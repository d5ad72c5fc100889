import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconAction from '../../components/IconAction';
import { useFeatureEntries } from '../../context/FeatureContext';

/**
 * Every feature's `shiftActions` for the rows of a list. `actionSheet` outlives its row, which goes once the shift is
 * covered. `onSheetClose` is optional.
 */
export const useShiftActions = (onSheetClose) => {
    const { t } = useTranslation();
    const shiftActions = useFeatureEntries('shiftActions');
    const [action, setAction] = useState(null);
    const closeSheet = () => {
        setAction(null);
        onSheetClose?.();
    };
    return {
        renderActions: ({ id: shiftId, scheduleId, employeeName }) =>
            shiftActions.map(({ key, icon, labelKey, Sheet }) => (
                <IconAction
                    key={key}
                    isOutlined
                    requiresConnection
                    icon={icon}
                    label={`${t(labelKey)}: ${employeeName}`}
                    onPress={() => setAction({ Sheet, props: { scheduleId, shiftId } })}
                />
            )),
        actionSheet: action ? <action.Sheet {...action.props} onClose={closeSheet} /> : null,
    };
};
