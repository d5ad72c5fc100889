import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { useTheme } from '../../theme/useTheme';

const PdfView = ({ uri, onError }) => (
    <Pdf
        source={{ uri }}
        trustAllCerts={false}
        fitPolicy={0}
        onError={onError}
        style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.background }]}
    />
);

export default PdfView;
