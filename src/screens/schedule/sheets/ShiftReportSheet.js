import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import BottomSheet from '../../../components/BottomSheet';
import GroupedList from '../../../components/GroupedList';
import ListItem from '../../../components/ListItem';
import StatusLabel from '../../../components/StatusLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';

/** Lists the slots that an action could not handle. `entries` are `{shift, title, reason?}`. */
const ShiftReportSheet = ({ editor, title, subtitle, entries, onClose }) => {
    const { t } = useTranslation();
    const { formatInterval } = useFormatters();
    const renderEntry = (entry) => (
        <ListItem
            title={entry.title}
            subtitle={joinDetails(formatInterval(entry.shift, editor.week.timeZone), entry.shift.role)}
            onPress={() => {
                onClose();
                editor.focusShift(entry.shift.id);
            }}
        >
            {entry.reason ? <StatusLabel tone="warning" label={entry.reason} /> : null}
        </ListItem>
    );
    return (
        <BottomSheet
            hasList
            title={title}
            subtitle={subtitle}
            onClose={onClose}
            footer={<ActionButton label={t('common.done')} onPress={onClose} />}
        >
            <GroupedList
                sections={[{ key: 'entries', data: entries.map((entry, id) => ({ ...entry, id })) }]}
                renderItem={renderEntry}
            />
        </BottomSheet>
    );
};

export default ShiftReportSheet;
