import TextInputField from './TextInputField';

/** A typed time of day, for `timeTextSchema`. The numeric keypad suffices, since `630` and `6.30` are accepted. */
const TimeInputField = (fieldProps) => (
    <TextInputField inputMode="decimal" selectTextOnFocus autoComplete="off" {...fieldProps} />
);

export default TimeInputField;
