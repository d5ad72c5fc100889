import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import ListItem from './ListItem';

const SwitchItem = ({ title, value, onChange, ...itemProps }) => {
    const { colors } = useTheme();
    return (
        <ListItem
            title={title}
            trailing={
                <Switch
                    aria-label={title}
                    value={value}
                    onValueChange={onChange}
                    trackColor={{ false: colors.tertiary, true: colors['accent-fill'] }}
                    thumbColor={colors.inverse}
                    activeThumbColor={colors.inverse}
                />
            }
            {...itemProps}
        />
    );
};

export default SwitchItem;
