import { fireEvent, render, screen } from '@testing-library/react-native';
import { fileSystem, getPath } from '../../src/adapters/files/fileSystem';
import PdfView from '../../src/adapters/files/PdfView';

test('the native PDF view receives the decoded path, trusts no unknown certificate, and reports a damaged file', async () => {
    const name = 'temporary/Анекс 100%.pdf';
    const onError = jest.fn();
    render(<PdfView uri={await fileSystem.getUri(name)} onError={onError} />);

    const nativeView = screen.UNSAFE_getByType('RNPDFPdfView');
    expect(nativeView.props).toMatchObject({ path: getPath(name), trustAllCerts: false });
    fireEvent(nativeView, 'change', { nativeEvent: { message: 'error|Load pdf failed' } });
    expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
