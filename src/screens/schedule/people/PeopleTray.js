import { getFullName } from '@smena/functions/domain/records';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import AppText from '../../../components/AppText';
import InitialsAvatar from '../../../components/InitialsAvatar';
import { useScheduleText } from '../useScheduleText';
import DraggablePerson from './DraggablePerson';
import { usePersonProps } from './usePersonProps';

const TrayPerson = memo(({ weekMinutes, ...personProps }) => {
    const { t } = useTranslation();
    const { describeHours } = useScheduleText();
    const { employee } = personProps;
    const name = getFullName(employee);
    return (
        <DraggablePerson
            isListHorizontal
            label={`${name}, ${describeHours(weekMinutes, employee)}`}
            className="w-[72px] items-center rounded-md px-0.5 py-1"
            {...personProps}
        >
            <InitialsAvatar name={name} photoUrl={employee.photoUrl} />
            <AppText isInBar variant="caption" tone="primary" numberOfLines={1} className="max-w-full pt-0.5">
                {employee.firstName}
            </AppText>
            <AppText
                isInBar
                variant="caption"
                tone={weekMinutes > employee.weeklyHours * 60 ? 'warning' : 'secondary'}
                className="text-center"
            >
                {t('schedule.hoursCompact', { hours: weekMinutes / 60, target: employee.weeklyHours })}
            </AppText>
        </DraggablePerson>
    );
});

const getHintKey = ({ editor, selectedEmployeeId }) => {
    if (editor.people.staff.length === 0) {
        return 'schedule.people.none';
    }
    return selectedEmployeeId ? 'schedule.people.selectedHint' : 'schedule.people.dragHint';
};

const PeopleTray = (props) => {
    const { t } = useTranslation();
    const getPersonProps = usePersonProps(props);
    return (
        <View className="gap-1 border-t border-border bg-surface pb-1 pt-2">
            {props.editor.isEditable ? (
                <AppText isInBar variant="label" className="px-4">
                    {t(getHintKey(props))}
                </AppText>
            ) : null}
            <FlatList
                horizontal
                data={props.editor.people.staff}
                renderItem={({ item }) => <TrayPerson {...getPersonProps(item)} />}
                showsHorizontalScrollIndicator={false}
                contentContainerClassName="px-2"
                windowSize={3}
            />
        </View>
    );
};

export default PeopleTray;
