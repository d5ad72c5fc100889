import { isOwnRequest } from '@smena/functions/domain/decisions';
import { findAmountProblem, formatMoney } from '@smena/functions/domain/money';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import DecisionAlert from '../../components/DecisionAlert';
import DecisionButtons from '../../components/DecisionButtons';
import InlineAlert from '../../components/InlineAlert';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import QueryBoundary from '../../components/QueryBoundary';
import RequestEmployeeItem from '../../components/RequestEmployeeItem';
import { useFormatters } from '../../hooks/useFormatters';
import { useListedRecord } from '../../hooks/useListedRecord';
import { useManager } from '../../hooks/useOrganization';
import { decideBonuses, getBonusQuery } from '../../services/bonus.service';

/** One bonus, with its decision or the buttons to make it. */
const BonusSheet = ({ bonusId, listedBonus, onClose }) => {
    const { t } = useTranslation();
    const { locale } = useFormatters();
    const manager = useManager();
    const query = useListedRecord(getBonusQuery(bonusId), listedBonus);
    const bonus = query.data;
    const isPending = bonus?.status === 'pending';
    const isOwn = isPending && isOwnRequest(bonus, manager);
    const problem = isPending && findAmountProblem(bonus);
    return (
        <BottomSheet
            title={t('bonuses.bonus')}
            onClose={onClose}
            footer={
                isPending && !isOwn ? (
                    <DecisionButtons
                        canApprove={!problem}
                        onDecide={(decision) => decideBonuses([bonusId], decision)}
                    />
                ) : null
            }
        >
            <QueryBoundary queries={[query]}>
                {() => (
                    <>
                        <AppText variant="display">{formatMoney(bonus, locale)}</AppText>
                        <ListSection>
                            <RequestEmployeeItem employeeId={bonus.employeeId} name={bonus.employeeName} />
                            {bonus.reason ? (
                                <ListItem
                                    icon="message-square"
                                    title={bonus.reason}
                                    subtitle={
                                        bonus.requestedByName
                                            ? t('bonuses.requestedBy', { name: bonus.requestedByName })
                                            : null
                                    }
                                />
                            ) : null}
                        </ListSection>
                        <DecisionAlert request={bonus} />
                        {isOwn ? <InlineAlert tone="info" message={t('requests.refusals.self_approval')} /> : null}
                        {problem ? <InlineAlert message={t(`bonuses.amount.${problem}`)} /> : null}
                    </>
                )}
            </QueryBoundary>
        </BottomSheet>
    );
};

export default BonusSheet;
