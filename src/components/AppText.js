import { StyleSheet, Text } from 'react-native';
import { useMaxFontScale } from '../theme/fontScale';
import { TONE_CLASSES } from '../theme/tokens';
import { preventLineBreaks } from '../utils/text';

const VARIANTS = {
    display: { classes: 'font-bold text-2xl', tone: 'primary' },
    figure: { classes: 'font-semibold text-xl', tone: 'primary' },
    title: { classes: 'font-semibold text-lg', tone: 'primary' },
    button: { classes: 'font-semibold text-base', tone: 'primary' },
    strong: { classes: 'font-medium text-base', tone: 'primary' },
    body: { classes: 'font-regular text-base', tone: 'primary' },
    label: { classes: 'font-semibold text-sm', tone: 'secondary' },
    compact: { classes: 'font-medium text-sm', tone: 'primary' },
    secondary: { classes: 'font-regular text-sm', tone: 'secondary' },
    caption: { classes: 'font-regular text-xs', tone: 'secondary' },
};

const styles = StyleSheet.create({ figure: { fontVariant: ['tabular-nums'] } });

/** `variant` sets the font and size, `tone` the colour and `isInBar` a lower scaling limit. `className` is for layout. */
const AppText = ({
    variant = 'body',
    tone = VARIANTS[variant].tone,
    isInBar = false,
    className = '',
    children,
    ...textProps
}) => (
    <Text
        className={`${VARIANTS[variant].classes} ${TONE_CLASSES[tone].text} ${className}`}
        style={styles[variant]}
        maxFontSizeMultiplier={useMaxFontScale(isInBar)}
        {...textProps}
    >
        {typeof children === 'string' ? preventLineBreaks(children) : children}
    </Text>
);

export default AppText;
