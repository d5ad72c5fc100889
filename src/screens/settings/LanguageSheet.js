import { useTranslation } from 'react-i18next';
import OptionSheet from '../../components/OptionSheet';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { changeSetting } from '../../stores/settings.store';
import { showErrorToast } from '../../utils/feedback';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

const LanguageSheet = ({ onClose }) => {
    const { t, i18n } = useTranslation();
    return (
        <OptionSheet
            title={t('access.language')}
            options={OPTIONS}
            value={i18n.language}
            onSelect={(locale) => changeSetting('locale', locale).catch(showErrorToast)}
            onClose={onClose}
        />
    );
};

export default LanguageSheet;
