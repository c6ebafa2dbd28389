import {createRoot} from 'react-dom/client';
import type {Services} from 'services/types';
import {App} from '../App';
import {browserBackButton} from './stand-ins/backButton';
import {browserDocuments} from './stand-ins/documents';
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
  documents: browserDocuments,
  locale: {
    listLanguageCodes: () => navigator.languages.map(tag => tag.split('-')[0]),
  },
  haptics: {playImpact: () => undefined},
};

for (const className of ['fill', 'largeText']) {
  document.body.classList.toggle(className, urlParameters.has(className));
}
createRoot(document.getElementById('phone')!).render(
  <App services={services} />,
);
