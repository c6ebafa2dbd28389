export const urlParameters: URLSearchParams = new URLSearchParams(
  location.search,
);

const SLOW_OPERATION_MS = 2000;

/** Applies `?slow=<operation>` and `?fail=<operation>` to a stand-in's operation. */
export async function injectFaults(operation: string): Promise<void> {
  if (urlParameters.has('slow', operation)) {
    await new Promise(resolve => setTimeout(resolve, SLOW_OPERATION_MS));
  }
  if (urlParameters.has('fail', operation)) {
    throw new Error(
      `Operation ${operation} failed because of ?fail=${operation}`,
    );
  }
}
