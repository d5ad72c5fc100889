import { bonusInputSchema } from '@smena/functions/domain/bonuses';
import { FRACTION_DIGITS_BY_CURRENCY } from '@smena/functions/domain/currencies';
import { findAmountProblem, formatMoney, parseAmount } from '@smena/functions/domain/money';
import { DEFAULT_POLICY } from '@smena/functions/domain/policy';
import { compact, uniq } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ActionButton from '../../components/ActionButton';
import EmployeePickerField from '../../components/EmployeePickerField';
import PickerField from '../../components/PickerField';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import TextInputField from '../../components/TextInputField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftScreenForm } from '../../hooks/useDraftForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useEmployees, usePolicy } from '../../hooks/useOrganization';
import { createBonus } from '../../services/bonus.service';
import { showToast } from '../../utils/feedback';
import RestoredDraftAlert from '../outbox/RestoredDraftAlert';
import { withRestart } from '../outbox/withRestart';

const parseMoney = ({ amount: amountText, currency }) => {
    const { amount, problem = findAmountProblem({ amount, currency }) } = parseAmount(amountText);
    return { amount, currency, problem };
};

const formSchema = bonusInputSchema.extend({ amount: z.string() }).superRefine((values, context) => {
    const { problem } = parseMoney(values);
    if (problem) {
        context.addIssue({ code: 'custom', path: ['amount'], message: `bonuses.amount.${problem}` });
    }
});

/** Route parameter: optionally `employeeId`. The currency follows the employee's policy until one is chosen. */
const BonusFormScreen = ({ route, onRestart }) => {
    const { t } = useTranslation();
    const { locale } = useFormatters();
    const closeScreen = useCloseScreen();
    const employeeId = route.params?.employeeId;
    const form = useDraftScreenForm(
        formSchema,
        { employeeId: employeeId ?? '', amount: '', currency: DEFAULT_POLICY.currency, reason: '' },
        { command: 'createBonus', params: { employeeId } },
    );
    const { control, handleSubmit, resetField, draft } = form;
    const values = useWatch({ control });
    const { policy, data: policies = [] } = usePolicy(useEmployees().byId.get(values.employeeId)?.unitPath);
    // A restored amount keeps the currency in which it was typed.
    const [hasChosenCurrency, setHasChosenCurrency] = useState(draft.isRestored && values.employeeId !== '');
    useEffect(() => {
        if (!hasChosenCurrency) {
            resetField('currency', { defaultValue: policy.currency });
        }
    }, [policy.currency, hasChosenCurrency, resetField]);

    const currencies = uniq([
        ...compact([policy, ...policies, DEFAULT_POLICY].map(({ currency }) => currency)),
        ...[...FRACTION_DIGITS_BY_CURRENCY.keys()].sort(),
    ]);
    const money = parseMoney(values);
    const submitForm = handleSubmit(async (input) => {
        await draft.submit(() => createBonus({ ...input, amount: parseMoney(input).amount }));
        showToast(t('requests.submitted'));
        closeScreen();
    });
    return (
        <ScreenLayout
            title={t('bonuses.form.title')}
            footer={<ActionButton requiresConnection label={t('requests.submit')} onPress={submitForm} />}
        >
            <ScrollContent>
                <RestoredDraftAlert form={form} onRestart={onRestart} />
                <EmployeePickerField control={control} name="employeeId" />
                <TextInputField
                    control={control}
                    name="amount"
                    label={t('bonuses.form.amount')}
                    hint={money.problem ? null : formatMoney(money, locale)}
                    inputMode="decimal"
                    autoComplete="off"
                />
                <PickerField
                    control={control}
                    name="currency"
                    label={t('bonuses.form.currency')}
                    options={currencies.map((code) => ({ value: code, label: code }))}
                    onChange={() => setHasChosenCurrency(true)}
                />
                <TextInputField multiline control={control} name="reason" label={t('bonuses.form.reason')} />
            </ScrollContent>
        </ScreenLayout>
    );
};

export default withRestart(BonusFormScreen);
