import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import { joinDetails } from '../../../utils/text';
import { getConflictIcon } from '../conflictIcons';

const APPEARANCES = {
    assigned: { fill: 'bg-muted', border: 'border border-transparent', tone: 'primary' },
    empty: { fill: 'justify-center', border: 'border border-dashed border-tertiary', tone: 'tertiary', icon: 'plus' },
    open: { fill: 'bg-info-soft', border: 'border border-transparent', tone: 'info' },
    suggested: { fill: 'bg-purple-soft', border: 'border border-dashed border-purple', tone: 'purple', icon: 'zap' },
    warning: { fill: 'bg-warning-soft', border: 'border border-transparent', tone: 'warning' },
    blocked: { fill: 'bg-danger-soft', border: 'border border-danger', tone: 'danger' },
};

const DROP_TARGET_CLASSES = {
    available: 'justify-center border-2 border-success bg-success-soft',
    warning: 'justify-center border-2 border-warning bg-warning-soft',
    blocked: 'justify-center border-2 border-danger bg-danger-soft',
};

const getAppearance = (shift, conflictType, isBlocked) => {
    if (conflictType && (isBlocked || !shift.aiSuggested)) {
        return { ...APPEARANCES[isBlocked ? 'blocked' : 'warning'], icon: getConflictIcon(conflictType) };
    }
    if (shift.employeeId) {
        return shift.aiSuggested ? APPEARANCES.suggested : APPEARANCES.assigned;
    }
    return shift.isOpen ? APPEARANCES.open : APPEARANCES.empty;
};

const abbreviateName = (name) => name.replace(/ (\S)\S*$/, ' $1.');

const OpenSlotLabel = ({ applicantCount, tone }) => (
    <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
        <AppText variant="compact" tone={tone}>
            {useTranslation().t('schedule.slot.open')}
        </AppText>
        {applicantCount > 0 ? (
            <View className="flex-row items-center gap-1">
                <AppIcon name="users" size={12} tone={tone} />
                <AppText variant="compact" tone={tone}>
                    {applicantCount}
                </AppText>
            </View>
        ) : null}
    </View>
);

const SlotCell = ({
    shift,
    position,
    holderName,
    applicantCount,
    conflictType,
    conflictText,
    isBlocked,
    isHighlighted,
    isUnpublished,
    hasFullName,
    dragStore,
    onPress,
}) => {
    const { t } = useTranslation();
    const dropFit = useStore(dragStore, ({ target }) => (target?.shift.id === shift.id ? target.fit : null));
    const { fill, border, tone, icon } = getAppearance(shift, conflictType, isBlocked);
    const text = holderName ?? (shift.isOpen ? joinDetails(t('schedule.slot.open'), applicantCount) : null);
    const labelParts = [
        position,
        text ?? t('schedule.slot.empty'),
        shift.aiSuggested && t('schedule.slot.suggested'),
        conflictText,
        isUnpublished && t('schedule.slot.unpublished'),
    ];
    return (
        <View className="flex-1 p-[2.5px]">
            <Pressable
                role="button"
                aria-label={labelParts.filter(Boolean).join(', ')}
                onPress={() => onPress(shift)}
                className={`flex-1 flex-row items-center gap-1 rounded-sm px-1.5 active:opacity-60 ${DROP_TARGET_CLASSES[dropFit] ?? `${fill} ${isHighlighted ? 'border-2 border-accent' : border}`}`}
            >
                {icon ? <AppIcon name={icon} size={text ? 12 : 16} tone={tone} /> : null}
                {holderName ? (
                    <AppText variant="compact" tone={tone} numberOfLines={1} className="shrink">
                        {hasFullName ? holderName : abbreviateName(holderName)}
                    </AppText>
                ) : null}
                {!holderName && shift.isOpen ? <OpenSlotLabel applicantCount={applicantCount} tone={tone} /> : null}
                {isUnpublished ? <View className="absolute right-1 top-1 h-1.5 w-1.5 rounded-full bg-accent" /> : null}
            </Pressable>
        </View>
    );
};

export default memo(SlotCell);
