import html2canvas from 'html2canvas-pro';
import fontDataUrl from 'assets/fonts/Nunito-Black.ttf?inline';
import type {ImageCapture} from 'services/types';
import {injectFaults} from '../urlParameters';

// html2canvas draws each SVG as a separate image, which cannot use the page's fonts.
function embedFontInSvgs(_document: Document, element: HTMLElement): void {
  for (const svg of element.querySelectorAll('svg:has(text)')) {
    const style = document.createElementNS(svg.namespaceURI, 'style');
    style.textContent = `@font-face {font-family: Nunito-Black; font-weight: 900; src: url(${fontDataUrl})}`;
    svg.prepend(style);
  }
}

export const browserImageCapture: ImageCapture = {
  async captureView(view) {
    await injectFaults('capture');
    // In react-native-web, a View's ref is its DOM element.
    const canvas = await html2canvas(view as unknown as HTMLElement, {
      scale: 2,
      logging: false,
      onclone: embedFontInSvgs,
    });
    return canvas.toDataURL('image/png').split(',')[1];
  },
};
