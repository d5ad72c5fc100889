import { View } from 'react-native';
import { getConflictKey } from '@smena/functions/domain/schedule/conflicts';
import ListSection from '../../components/ListSection';
import ConflictItem from './ConflictItem';
import { isFlaggedConflict } from './useScheduleEditor';

const MAX_CONFLICT_COUNT = 2;

/** The most serious conflicts, under a tablet's grid. Check lists them all. */
const ConflictSummary = ({ editor }) => {
    const conflicts = editor.conflicts
        .filter(isFlaggedConflict)
        .sort((first, second) => second.isBlocking - first.isBlocking);
    return conflicts.length === 0 ? null : (
        <View className="pt-3">
            <ListSection>
                {conflicts.slice(0, MAX_CONFLICT_COUNT).map((conflict) => (
                    <ConflictItem key={getConflictKey(conflict)} editor={editor} conflict={conflict} />
                ))}
            </ListSection>
        </View>
    );
};

export default ConflictSummary;
