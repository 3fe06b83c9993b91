import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createPreviewControls } from './previewControls';
import { createPreviewServices } from './standIns/previewServices';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

const rootElement = document.getElementById('root');
if (!rootElement?.dataset.apiUrl) {
  throw new Error(
    'The page has no #root element with a data-api-url attribute',
  );
}

performance.mark('appStart');
const services = createPreviewServices(rootElement.dataset.apiUrl);
window.previewControls = createPreviewControls(services);
suppressClickAfterDrag();
createRoot(rootElement).render(<App services={services} />);
