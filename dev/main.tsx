import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createPreviewServices } from './previewServices';

async function startPreview(container: HTMLElement) {
  const url = new URL(window.location.href);
  const services = createPreviewServices(url.searchParams);

  if (url.searchParams.has('sample')) {
    const { writeSampleProgress } = await import('./sampleProgress');
    await writeSampleProgress(services.store, new Date());
    // Without the parameter, a reload keeps what was done since.
    url.searchParams.delete('sample');
    window.history.replaceState(null, '', url);
  }

  createRoot(container).render(<App services={services} />);
}

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root".');
}
startPreview(rootElement);
