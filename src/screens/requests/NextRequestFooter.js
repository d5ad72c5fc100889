import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import ScreenFooter from '../../components/ScreenFooter';

/**
 * Follows a decision. `onOpenNext` receives `nextRequest`, or null for Done. Next has the upper row, so that a double
 * tap cannot reach the decision buttons of the next request.
 */
const NextRequestFooter = ({ nextRequest, onOpenNext }) => {
    const { t } = useTranslation();
    return (
        <ScreenFooter>
            {nextRequest ? <ActionButton label={t('requests.next')} onPress={() => onOpenNext(nextRequest)} /> : null}
            <ActionButton variant="secondary" label={t('common.done')} onPress={() => onOpenNext(null)} />
        </ScreenFooter>
    );
};

export default NextRequestFooter;
