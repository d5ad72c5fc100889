import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import ListItem from './ListItem';

/** A tap on the row toggles it too. A screen reader gets only the switch as a control. */
const SwitchItem = ({ title, value, onChange, ...itemProps }) => {
    const { colors } = useTheme();
    return (
        <ListItem
            title={title}
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={() => onChange(!value)}
            actions={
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
