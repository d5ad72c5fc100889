import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import QueryBoundary from '../../components/QueryBoundary';
import { useCommandQuery } from '../../hooks/useCommandQuery';
import { fetchActivityPage, getFilteredActivityQuery } from '../../services/activity.service';
import ActivityList from './ActivityList';

/** Follows the cursors from `page`. A reloaded first page with a new cursor thus leaves no gap. */
const listLinkedPages = (page, pagesByCursorId) =>
    page ? [page, ...listLinkedPages(pagesByCursorId[page.nextCursor?.id], pagesByCursorId)] : [];

/** The events of one person or one schedule. */
const FilteredActivity = ({ filter }) => {
    const { t } = useTranslation();
    const firstPage = useCommandQuery(getFilteredActivityQuery(filter));
    const [pagesByCursorId, setPagesByCursorId] = useState({});
    const pages = listLinkedPages(firstPage.data, pagesByCursorId);
    const cursor = pages.at(-1)?.nextCursor;
    const loadPage = async () =>
        setPagesByCursorId({ ...pagesByCursorId, [cursor.id]: await fetchActivityPage(filter, cursor) });
    return (
        <QueryBoundary queries={[firstPage]}>
            <ActivityList
                events={pages.flatMap(({ events }) => events)}
                footer={
                    cursor ? (
                        <ActionButton
                            requiresConnection
                            variant="secondary"
                            label={t('activity.showEarlier')}
                            onPress={loadPage}
                        />
                    ) : null
                }
            />
        </QueryBoundary>
    );
};

export default FilteredActivity;
