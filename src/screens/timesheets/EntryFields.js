import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListSection from '../../components/ListSection';
import SwitchItem from '../../components/SwitchItem';
import TextInputField from '../../components/TextInputField';

/** An overnight entry is explicit, so that a mistyped clock-out is an error and not a 23-hour shift. */
export const NextDayField = ({ control }) => {
    const { t } = useTranslation();
    const { field } = useController({ control, name: 'endsNextDay' });
    return (
        <ListSection>
            <SwitchItem icon="moon" title={t('timesheets.endsNextDay')} value={field.value} onChange={field.onChange} />
        </ListSection>
    );
};

export const ReasonField = ({ control }) => {
    const { t } = useTranslation();
    return <TextInputField multiline control={control} name="reason" label={t('timesheets.reason')} />;
};
