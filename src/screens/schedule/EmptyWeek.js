import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import MessageState from '../../components/MessageState';
import ScrollContent from '../../components/ScrollContent';
import CopyWeekSheet from './sheets/CopyWeekSheet';
import ShiftFormSheet from './sheets/ShiftFormSheet';

const EmptyWeek = ({ editor }) => {
    const { t } = useTranslation();
    return (
        <ScrollContent>
            <MessageState icon="calendar" title={t('schedule.empty.title')} message={t('schedule.empty.message')}>
                <ActionButton
                    requiresConnection
                    icon="copy"
                    label={t('schedule.copy.title')}
                    onPress={() => editor.openSheet(CopyWeekSheet)}
                />
                <ActionButton
                    requiresConnection
                    variant="secondary"
                    icon="plus"
                    label={t('schedule.addShifts')}
                    onPress={() => editor.openSheet(ShiftFormSheet)}
                />
            </MessageState>
        </ScrollContent>
    );
};

export default EmptyWeek;
