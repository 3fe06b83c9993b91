import { render, screen } from '@testing-library/react-native';
import { PdfView } from '../../../src/services/native/PdfView';

jest.mock('react-native-pdf', () => 'RNPDFPdfView');

function renderPdfProps(props = {}) {
  render(
    <PdfView
      path="/my files/a.pdf"
      initialPageNumber={7}
      zoom={1.5}
      maxZoom={4}
      {...props}
    />,
  );
  return screen.UNSAFE_getByType('RNPDFPdfView').props;
}

test('opens the file at the initial page and zoom', () => {
  expect(renderPdfProps()).toMatchObject({
    source: { uri: 'file:///my%20files/a.pdf' },
    page: 7,
    scale: 1.5,
    maxScale: 4,
  });
});

test('reports the current page number', () => {
  const onPageChange = jest.fn();

  renderPdfProps({ onPageChange }).onPageChanged(8, 12);

  expect(onPageChange).toHaveBeenCalledWith(8);
});
