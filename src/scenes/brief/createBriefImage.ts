import type {View} from 'react-native';
import type {Services} from 'services/types';

const CAPTURE_TIMEOUT_MS = 8000;

/** Resolves with the image's URI, or null when capturing or writing fails. */
export async function createBriefImage(
  {imageCapture, sharing}: Services,
  view: View,
): Promise<string | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`captureView exceeded ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
  });
  try {
    const base64Png = await Promise.race([
      imageCapture.captureView(view),
      timeout,
    ]);
    return await sharing.writeImage(base64Png);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
