import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useFieldError } from '../hooks/useValidatedForm';
import { MAX_FONT_SCALE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import FieldFrame from './FieldFrame';

/** The text field `name` of the form that owns `control`. Other props go to the TextInput. */
const TextInputField = ({ control, name, label, hint, trailing, multiline = false, ...inputProps }) => {
    const { field, fieldState } = useController({ control, name });
    const error = useFieldError(fieldState);
    const { colors, scheme } = useTheme();
    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <View className="flex-row items-center gap-2">
                <TextInput
                    ref={field.ref}
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    value={field.value}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                    multiline={multiline}
                    textAlignVertical={multiline ? 'top' : 'center'}
                    placeholderTextColor={colors.tertiary}
                    keyboardAppearance={scheme}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    className={`min-w-0 flex-1 rounded-md border bg-surface px-3.5 py-2.5 font-regular text-[15px] text-primary ${multiline ? 'min-h-20' : 'min-h-12'} ${error ? 'border-danger focus:border-danger' : 'border-border focus:border-accent'}`}
                    {...inputProps}
                />
                {trailing}
            </View>
        </FieldFrame>
    );
};

export default TextInputField;
