import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSearch } from '../hooks/useSearch';
import BottomSheet from './BottomSheet';
import GroupedList from './GroupedList';
import InitialsAvatar from './InitialsAvatar';
import ListItem from './ListItem';
import ListSection from './ListSection';
import NoSearchResults from './NoSearchResults';
import SearchInput from './SearchInput';

const MAX_UNSEARCHABLE_OPTION_COUNT = 8;

const getOptionText = ({ label, description = '' }) => `${label} ${description}`;

/**
 * Picks one option and closes. A long list is searchable.
 *
 * @param {{options: {value: *, label: string, description?: string, hasAvatar?: boolean}[]}} props
 */
const OptionSheet = ({ title, options, value, onSelect, onClose }) => {
    const { t } = useTranslation();
    const { query, setQuery, results } = useSearch(options, getOptionText);
    const renderOption = (option) => (
        <ListItem
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.hasAvatar ? <InitialsAvatar name={option.label} /> : null}
            hasCheckmark={option.value === value}
            hasChevron={false}
            onPress={() => {
                onClose();
                onSelect(option.value);
            }}
        />
    );
    if (options.length <= MAX_UNSEARCHABLE_OPTION_COUNT) {
        return (
            <BottomSheet title={title} onClose={onClose}>
                <ListSection>
                    {options.length > 0 ? options.map(renderOption) : <ListItem title={t('common.noOptions')} />}
                </ListSection>
            </BottomSheet>
        );
    }
    return (
        <BottomSheet hasList title={title} onClose={onClose}>
            <View className="px-4 pt-2">
                <SearchInput label={t('common.search')} value={query} onChange={setQuery} />
            </View>
            <GroupedList
                sections={[{ key: 'options', data: results }]}
                getItemKey={(option) => option.value}
                renderItem={renderOption}
                emptyState={<NoSearchResults />}
            />
        </BottomSheet>
    );
};

export default OptionSheet;
