import { uniqBy } from 'es-toolkit/array';
import StatusLabel from '../../components/StatusLabel';
import { useScheduleText } from './useScheduleText';

/** One line for each type among `conflicts`. */
const ConflictLabels = ({ conflicts }) => {
    const { describeConflict } = useScheduleText();
    return uniqBy(conflicts, ({ type }) => type).map((conflict) => (
        <StatusLabel
            key={conflict.type}
            tone={conflict.isBlocking ? 'danger' : 'warning'}
            label={describeConflict(conflict)}
        />
    ));
};

export default ConflictLabels;
