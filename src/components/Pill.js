import { Pressable, View } from 'react-native';
import AppText from './AppText';

/** `role` is `tab` for one choice of several, `checkbox` for a toggle, or `button`. */
const Pill = ({ label, isSelected = false, onPress, onLayout, role = 'tab', accessibilityLabel = label }) => (
    <Pressable
        role={role}
        aria-label={accessibilityLabel}
        aria-selected={role === 'tab' ? isSelected : undefined}
        aria-checked={role === 'checkbox' ? isSelected : undefined}
        onPress={() => onPress()}
        onLayout={onLayout}
        className="min-h-11 min-w-11 justify-center active:opacity-60"
    >
        <View
            className={`min-h-9 items-center justify-center rounded-full border px-3.5 ${isSelected ? 'border-accent-fill bg-accent-fill' : 'border-border bg-surface'}`}
        >
            <AppText variant="compact" tone={isSelected ? 'inverse' : 'primary'}>
                {label}
            </AppText>
        </View>
    </Pressable>
);

export default Pill;
