import Feather from '@react-native-vector-icons/feather/static';
import { useTheme } from '../theme/useTheme';

const AppIcon = ({ name, size = 20, tone = 'secondary' }) => (
    <Feather name={name} size={size} color={useTheme().colors[tone]} aria-hidden />
);

export default AppIcon;
