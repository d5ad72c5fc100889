import ListItem from '../../components/ListItem';
import { useFormatters } from '../../hooks/useFormatters';
import { getDeviceDate } from '../../utils/deviceDate';
import { joinDetails } from '../../utils/text';
import DocumentStatusLabel from './DocumentStatusLabel';

const DocumentListItem = ({ record, hasEmployeeName = true, ...itemProps }) => {
    const { formatDate } = useFormatters();
    const dateText = record.createdAt && formatDate(getDeviceDate(record.createdAt), 'dayMonthYear');
    return (
        <ListItem
            title={record.title}
            subtitle={joinDetails(hasEmployeeName && record.employeeName, dateText)}
            {...itemProps}
        >
            <DocumentStatusLabel status={record.status} />
        </ListItem>
    );
};

export default DocumentListItem;
