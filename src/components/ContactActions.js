import { toDialString } from '@smena/functions/domain/phoneNumber';
import { useTranslation } from 'react-i18next';
import { getServices } from '../context/appServices';
import { showToast } from '../utils/feedback';
import IconAction from './IconAction';

/** One-tap call and message buttons, for a ListItem's `actions`. Without a usable number it renders nothing. */
const ContactActions = ({ name, phone, hasMessageButton = false }) => {
    const { t } = useTranslation();
    const dialString = toDialString(phone);
    if (!dialString) {
        return null;
    }
    const openLink = (scheme) => {
        getServices()
            .openUrl(`${scheme}:${dialString}`)
            .catch(() => showToast(t('team.contactUnavailable', { phone }), 'warning'));
    };
    return (
        <>
            <IconAction isOutlined icon="phone" label={t('team.call', { name })} onPress={() => openLink('tel')} />
            {hasMessageButton ? (
                <IconAction
                    isOutlined
                    icon="message-square"
                    label={t('team.message', { name })}
                    onPress={() => openLink('sms')}
                />
            ) : null}
        </>
    );
};

export default ContactActions;
