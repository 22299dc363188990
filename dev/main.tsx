import { createRoot } from 'react-dom/client';

import { App } from '../src/app/App';
import { createPreviewServices } from './createPreviewServices';
import { emulateFontScale } from './emulateFontScale';
import { keepTestIdsUnique } from './uniqueTestIds';

async function startPreview(): Promise<void> {
  const switches = new URLSearchParams(window.location.search);
  // A phone has its fonts from the start. A late font would move the reader's cards.
  const fontLoads: Promise<FontFace>[] = [];
  document.fonts.forEach(font => fontLoads.push(font.load()));
  const [services] = await Promise.all([createPreviewServices(switches), ...fontLoads]);

  const container = document.getElementById('root')!;
  container.classList.toggle('full-width', switches.has('tablet'));
  if (switches.has('fontScale')) {
    emulateFontScale(Number(switches.get('fontScale')));
  }
  keepTestIdsUnique();
  performance.mark('app-start');
  createRoot(container).render(<App services={services} />);
}

startPreview();
