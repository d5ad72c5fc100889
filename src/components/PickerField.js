import OptionSheet from './OptionSheet';
import SheetField from './SheetField';

/** A form field that holds the `value` of one of OptionSheet's `options`. */
const PickerField = ({ options, ...fieldProps }) => (
    <SheetField
        icon="chevron-down"
        formatValue={(value) => options.find((option) => option.value === value)?.label}
        renderSheet={(sheetProps) => <OptionSheet options={options} {...sheetProps} />}
        {...fieldProps}
    />
);

export default PickerField;
