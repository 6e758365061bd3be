import { createApiClient, type ApiClientOptions } from './api-client';
import { createHttpAiClient } from './http-ai-client';
import { createHttpSubscriptionService } from './http-subscription-service';
import type { PurchaseStore } from './purchase-store';
import type { Clock } from '../../services/device';
import type { BackendServices } from '../../services/services';

interface HttpServicesOptions extends ApiClientOptions {
  clock: Clock;
  store: PurchaseStore;
}

export function createHttpServices({
  clock,
  store,
  ...apiOptions
}: HttpServicesOptions): BackendServices {
  const api = createApiClient(apiOptions);
  return {
    aiClient: createHttpAiClient(api, clock),
    subscriptionService: createHttpSubscriptionService(api, store),
  };
}
