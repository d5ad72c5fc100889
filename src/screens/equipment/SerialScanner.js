import { useTranslation } from 'react-i18next';
import CodeScanner from '../../components/media/CodeScanner';

const SerialScanner = ({ onScan, onClose }) => {
    const { t } = useTranslation();
    return (
        <CodeScanner
            format="any"
            title={t('equipment.scan.title')}
            hint={t('equipment.scan.hint')}
            fallback={{ message: t('equipment.scan.fallback'), label: t('equipment.scan.type') }}
            onScan={(text) => {
                onClose();
                onScan(text.trim());
            }}
            onClose={onClose}
        />
    );
};

export default SerialScanner;
