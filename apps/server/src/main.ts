import { createHttpModelClient } from './ai/http-model-client';
import { readEngineConfig } from './config/engine-config';
import { readAppleConfig, readGoogleConfig } from './config/store-config';
import { runServer } from './run-server';
import { createAppleVerifier } from './subscriptions/apple/apple-verifier';
import { createGoogleVerifier } from './subscriptions/google/google-verifier';

await runServer(() => {
  const appleConfig = readAppleConfig(process.env);
  const googleConfig = readGoogleConfig(process.env);
  return {
    modelClient: createHttpModelClient(readEngineConfig(process.env)),
    purchaseVerifiers: {
      apple: appleConfig && createAppleVerifier(appleConfig),
      google: googleConfig && createGoogleVerifier(googleConfig),
    },
  };
});
