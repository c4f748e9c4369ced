import { defineBoolean, defineString } from 'firebase-functions/params';
import { createCallables } from './createCallables';
import { verifyAppStorePurchase } from './purchases/appStore';
import { verifyPlayStorePurchase } from './purchases/playStore';
import type { PurchaseProof } from './requests';

const appStoreRootCertificate = defineString('APP_STORE_ROOT_CERTIFICATE', {
  description: 'The certificate "Apple Root CA - G3", as base64 DER',
});
const isAppStoreSandboxAccepted = defineBoolean('APP_STORE_ACCEPT_SANDBOX', {
  description: 'Whether TestFlight and App Review purchases are accepted',
});
const playLicenseKey = defineString('PLAY_LICENSE_KEY', {
  description: "The app's base64 RSA public key from the Play Console",
});

async function verifyStorePurchase(proof: PurchaseProof): Promise<string> {
  if (proof.store === 'play_store') {
    return verifyPlayStorePurchase(proof, playLicenseKey.value());
  }
  return verifyAppStorePurchase(proof.signedTransaction, {
    rootCertificate: appStoreRootCertificate.value(),
    isSandboxAccepted: isAppStoreSandboxAccepted.value(),
  });
}

export const {
  createHousehold,
  createInvite,
  joinHousehold,
  removeMember,
  deleteHousehold,
} = createCallables(verifyStorePurchase);
