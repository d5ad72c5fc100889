import { View } from 'react-native';
import AppText from './AppText';

/** A form control's label, and its error or hint. */
const FieldFrame = ({ label, error, hint, children }) => (
    <View className="gap-1.5">
        <AppText variant="label" className="px-1">
            {label}
        </AppText>
        {children}
        {error || hint ? (
            <AppText
                variant="secondary"
                tone={error ? 'danger' : 'secondary'}
                role={error ? 'alert' : undefined}
                className="px-1"
            >
                {error || hint}
            </AppText>
        ) : null}
    </View>
);

export default FieldFrame;
