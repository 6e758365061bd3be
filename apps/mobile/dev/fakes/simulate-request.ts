import { RequestError, type RequestFailure } from '../../src/services/request-error';

export interface SimulatedNetwork {
  delayMs: number;
  /** While set, each request rejects with this reason. */
  failure?: RequestFailure;
}

export async function simulateRequest(
  network: SimulatedNetwork,
  signal?: AbortSignal,
): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, network.delayMs));
  if (signal?.aborted) throw new RequestError('failed');
  if (network.failure) throw new RequestError(network.failure);
}
