import { formatMoney } from '@smena/functions/domain/money';
import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import RequestStatus from '../../components/RequestStatus';
import { useFormatters } from '../../hooks/useFormatters';

/** `children` replace the status line. */
const BonusRow = ({ bonus, hasName = true, children = <RequestStatus status={bonus.status} />, ...itemProps }) => {
    const { locale } = useFormatters();
    const moneyText = formatMoney(bonus, locale);
    return (
        <ListItem
            title={hasName ? bonus.employeeName : moneyText}
            trailing={hasName ? <AppText variant="button">{moneyText}</AppText> : null}
            {...itemProps}
        >
            <AppText variant="secondary" numberOfLines={2}>
                {bonus.reason}
            </AppText>
            {children}
        </ListItem>
    );
};

export default BonusRow;
