import { useTranslation } from 'react-i18next';
import ContactActions from '../../components/ContactActions';
import IconAction from '../../components/IconAction';

/** The call and assign buttons of someone who could take a shift. */
const CandidateActions = ({ name, phone, onAssign }) => {
    const { t } = useTranslation();
    return (
        <>
            <ContactActions name={name} phone={phone} />
            <IconAction
                isOutlined
                requiresConnection
                icon="check"
                label={t('requests.assignTo', { name })}
                onPress={onAssign}
            />
        </>
    );
};

export default CandidateActions;
