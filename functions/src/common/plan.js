import { getActivePlan } from '#domain/plans';

export async function readActivePlan({ firestore, getNow }, userId) {
  const snapshot = await firestore.doc(`entitlements/${userId}`).get();
  return getActivePlan(snapshot.data(), getNow());
}
