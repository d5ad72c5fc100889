import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';

const COLLAPSED_ITEM_COUNT = 6;

/** A ListSection that shows the first of its `items` until all are asked for. It renders nothing without items. */
const CollapsedSection = ({ title, items, renderItem }) => {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);
    const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
    return items.length === 0 ? null : (
        <ListSection title={title}>
            {shownItems.map(renderItem)}
            {shownItems.length < items.length ? (
                <ListItem
                    tone="accent"
                    title={t('requests.showAll', { number: items.length })}
                    hasChevron={false}
                    onPress={() => setIsExpanded(true)}
                />
            ) : null}
        </ListSection>
    );
};

export default CollapsedSection;
