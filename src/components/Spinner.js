import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/useTheme';

const Spinner = ({ size = 'small', tone = 'accent' }) => {
    const { t } = useTranslation();
    return <ActivityIndicator size={size} color={useTheme().colors[tone]} aria-label={t('common.loading')} />;
};

export default Spinner;
