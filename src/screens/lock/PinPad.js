import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppLogo from '../../components/AppLogo';
import AppText from '../../components/AppText';

const DIGIT_ROWS = ['123', '456', '789'];
const MIN_SPACIOUS_HEIGHT = 760;

const PinPad = ({ title, message, error, pin, dotCount, onChange, onPressBiometrics }) => {
    const { t } = useTranslation();
    const isSpacious = useWindowDimensions().height >= MIN_SPACIOUS_HEIGHT;
    const sizeClasses = isSpacious ? 'h-[72px] w-[72px]' : 'h-14 w-14';
    const keyClasses = `${sizeClasses} items-center justify-center rounded-full active:bg-accent-soft`;
    const renderDigit = (digit) => (
        <Pressable
            key={digit}
            role="button"
            onPress={() => onChange(pin + digit)}
            className={`${keyClasses} border border-border bg-surface`}
        >
            <AppText variant="figure">{digit}</AppText>
        </Pressable>
    );
    return (
        <View className={`items-center ${isSpacious ? 'gap-4' : 'gap-2'}`}>
            {isSpacious ? <AppLogo /> : null}
            <View className="w-full gap-1">
                <AppText isInBar variant="display" role="heading" className="text-center">
                    {title}
                </AppText>
                <AppText
                    variant="secondary"
                    tone={error ? 'danger' : 'secondary'}
                    role={error ? 'alert' : undefined}
                    className="min-h-[18px] text-center"
                >
                    {error || message}
                </AppText>
            </View>
            <View
                accessible
                role="img"
                aria-label={t('access.enteredDigits', { number: pin.length })}
                className="flex-row gap-3.5 py-2"
            >
                {Array.from({ length: dotCount }, (_, index) => (
                    <View
                        key={index}
                        className={`h-3.5 w-3.5 rounded-full ${index < pin.length ? 'bg-accent' : 'border border-tertiary'}`}
                    />
                ))}
            </View>
            {DIGIT_ROWS.map((digits) => (
                <View key={digits} className="flex-row gap-6">
                    {[...digits].map(renderDigit)}
                </View>
            ))}
            <View className="flex-row gap-6">
                {onPressBiometrics ? (
                    <Pressable
                        role="button"
                        aria-label={t('access.useBiometrics')}
                        onPress={() => onPressBiometrics()}
                        className={keyClasses}
                    >
                        <AppIcon name="smile" size={26} tone="accent" />
                    </Pressable>
                ) : (
                    <View className={sizeClasses} />
                )}
                {renderDigit('0')}
                <Pressable
                    role="button"
                    aria-label={t('access.deleteDigit')}
                    onPress={() => onChange(pin.slice(0, -1))}
                    className={keyClasses}
                >
                    <AppIcon name="delete" size={24} />
                </Pressable>
            </View>
        </View>
    );
};

export default PinPad;
