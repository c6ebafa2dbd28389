import {createRoot} from 'react-dom/client';
import type {Services} from 'services/types';
import {App} from '../App';
import {browserBackButton} from './stand-ins/backButton';
import {createBrowserFileSystem} from './stand-ins/fileSystem';
import {browserImageCapture} from './stand-ins/imageCapture';
import {browserSharing} from './stand-ins/sharing';
import {urlParameters} from './urlParameters';
import {writeSampleBook} from './writeSampleBook';

const sampleParameter = urlParameters.get('sample');
// Each sample book has its own database, apart from the book that the user builds.
const fileSystem = createBrowserFileSystem(
  sampleParameter === null ? 'skipbook' : `skipbook-sample${sampleParameter}`,
);
if (sampleParameter !== null) {
  await writeSampleBook(fileSystem, sampleParameter);
}

const services: Services = {
  fileSystem,
  imageCapture: browserImageCapture,
  sharing: browserSharing,
  backButton: browserBackButton,
  haptics: {playImpact: () => undefined},
};

for (const className of ['fill', 'largeText']) {
  document.body.classList.toggle(className, urlParameters.has(className));
}
createRoot(document.getElementById('phone')!).render(
  <App services={services} />,
);
