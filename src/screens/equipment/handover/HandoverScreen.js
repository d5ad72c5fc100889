import { omit } from 'es-toolkit/object';
import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../../components/ScreenLayout';
import { withRestart } from '../../outbox/withRestart';
import HandoverForm from './HandoverForm';
import { HANDOVER_ROUTES } from './routes';

const HandoverScreen = ({ route, onRestart }) => {
    const { t } = useTranslation();
    const kind = route.name === HANDOVER_ROUTES.issue ? 'issue' : 'return';
    return (
        <ScreenLayout title={t(`equipment.${kind}.title`)}>
            <HandoverForm kind={kind} initialValues={omit(route.params ?? {}, ['draftId'])} onRestart={onRestart} />
        </ScreenLayout>
    );
};

export default withRestart(HandoverScreen);
