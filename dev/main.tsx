import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { createPreviewServices } from './createPreviewServices';
import { loadFonts } from './loadFonts';
import { parsePreviewOptions } from './previewOptions';
import { seedSampleData } from './seedSampleData';

const rootElement = document.getElementById('root') as HTMLElement;
const isWideWindow = window.matchMedia('(min-width: 700px) and (min-height: 500px)').matches;
await loadFonts();

if (isWideWindow && window.self === window.top) {
  // Inside an iframe, window sizes and modals are those of a phone.
  rootElement.append((document.getElementById('phone-frame') as HTMLTemplateElement).content);
  rootElement.querySelector('iframe')?.setAttribute('src', window.location.href);
} else {
  const options = parsePreviewOptions(window.location.search);
  const services = await createPreviewServices(options);
  if (options.sample) {
    await seedSampleData(services, options.sample);
  }
  createRoot(rootElement).render(<App services={services} />);
}
