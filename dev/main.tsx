import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { asyncStore } from '../src/services/asyncStore';
import { setFontScale } from './fontScale';
import { createPreviewServices } from './previewServices';

const SAMPLE_LESSON_COUNT = 10;

async function startPreview(container: HTMLElement) {
  const url = new URL(window.location.href);
  const services = createPreviewServices(url.searchParams);
  setFontScale(Number(url.searchParams.get('fontScale') ?? 1));

  if (url.searchParams.has('sample')) {
    const { writeSampleProgress } = await import('./sampleProgress');
    const lessonCount = url.searchParams.get('sample') || SAMPLE_LESSON_COUNT;
    await writeSampleProgress(asyncStore, new Date(), Number(lessonCount));
    // Without the parameter, a reload keeps what was done since.
    url.searchParams.delete('sample');
    window.history.replaceState(null, '', url);
  }

  createRoot(container).render(<App services={services} />);
}

/** Chromium treats a fast stroke as a fling, and then drops the next tap's click. */
function preventAbacusFling(event: TouchEvent) {
  if (
    event.target instanceof Element &&
    event.target.closest('[data-testid="abacus"]')
  ) {
    event.preventDefault();
  }
}

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with the id "root".');
}
rootElement.addEventListener('touchmove', preventAbacusFling, {
  passive: false,
});
startPreview(rootElement);
