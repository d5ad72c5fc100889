import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MessageState from './MessageState';
import SegmentedControl from './SegmentedControl';
import SplitLayout from './SplitLayout';

/** Tabs above a list of requests; on a tablet, beside the selected one's `detail`. `tabs` holds SegmentedControl's props. */
const RequestBrowser = ({ tabs, detail, children }) => {
    const { t } = useTranslation();
    return (
        <SplitLayout
            detail={
                detail ?? (
                    <MessageState
                        icon="inbox"
                        tone="secondary"
                        title={t('requests.choose')}
                        message={t('requests.chooseMessage')}
                    />
                )
            }
        >
            <View className="px-4 pt-4">
                <SegmentedControl {...tabs} />
            </View>
            {children}
        </SplitLayout>
    );
};

export default RequestBrowser;
