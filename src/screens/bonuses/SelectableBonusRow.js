import { findAmountProblem } from '@smena/functions/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import IconAction from '../../components/IconAction';
import StatusLabel from '../../components/StatusLabel';
import BonusRow from './BonusRow';

const SelectableBonusRow = ({ bonus, isOwn, isChecked, onToggle, onOpen }) => {
    const { t } = useTranslation();
    const problem = findAmountProblem(bonus);
    const checkboxProps = {
        role: 'checkbox',
        'aria-checked': isChecked,
        onPress: () => onToggle(bonus),
        leading: (
            <View
                className={`h-[22px] w-[22px] items-center justify-center rounded-sm border ${isChecked ? 'border-accent-fill bg-accent-fill' : 'border-tertiary'}`}
            >
                {isChecked ? <AppIcon name="check" size={16} tone="inverse" /> : null}
            </View>
        ),
    };
    return (
        <View className="flex-row items-center">
            <View className="-mr-3 flex-1">
                <BonusRow bonus={bonus} hasChevron={false} {...(isOwn ? { icon: 'lock' } : checkboxProps)}>
                    {isOwn ? <StatusLabel label={t('requests.refusals.self_approval')} /> : null}
                    {problem ? <StatusLabel tone="danger" label={t(`bonuses.amount.${problem}`)} /> : null}
                </BonusRow>
            </View>
            <IconAction
                icon="more-vertical"
                tone="tertiary"
                label={t('bonuses.details', { name: bonus.employeeName })}
                onPress={() => onOpen(bonus)}
            />
        </View>
    );
};

export default memo(SelectableBonusRow);
