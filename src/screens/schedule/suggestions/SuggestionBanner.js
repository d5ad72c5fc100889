import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import InlineAlert from '../../../components/InlineAlert';
import { buildAcceptance, buildDiscard } from './suggestionChanges';

const SuggestionBanner = ({ editor }) => {
    const { t } = useTranslation();
    const suggestedShifts = editor.shifts.filter(({ aiSuggested }) => aiSuggested);
    const renderAction = (label, buildChange) => (
        <ActionButton
            requiresConnection
            variant="link"
            tone="purple"
            label={label}
            onPress={() => editor.applyChanges(suggestedShifts.map(buildChange))}
        />
    );
    return suggestedShifts.length === 0 ? null : (
        <InlineAlert tone="purple" icon="zap" message={t('suggestions.count', { count: suggestedShifts.length })}>
            {renderAction(t('suggestions.discardAll'), buildDiscard)}
            {renderAction(t('suggestions.acceptAll'), buildAcceptance)}
        </InlineAlert>
    );
};

export default SuggestionBanner;
