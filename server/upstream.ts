import { HttpError } from './errors';

/** Waits for a call to another service. A failure, or no result within timeoutMs, becomes a 503. */
export async function awaitUpstream<Result>(
  serviceName: string,
  call: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    const message = `${serviceName} did not respond within ${timeoutMs} ms`;
    timer = setTimeout(() => reject(new HttpError('unavailable', message)), timeoutMs);
  });
  try {
    return await Promise.race([call, deadline]);
  } catch (error) {
    throw error instanceof HttpError
      ? error
      : new HttpError('unavailable', `${serviceName} is unavailable`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
