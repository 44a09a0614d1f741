import { isUnknownOutcome, type Proof } from '@goldsilver/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '~/api/client';

/** A request that was sent, or was about to be, and whose answer has not been seen. */
interface PendingRequest {
  requestId: string;
  /** Where its receipt is, less the id. */
  receiptPath?: string;
}

const keyFor = (userId: string): string => `pending-request-${userId}`;

/** The id is stored before anything is sent, and kept until the server has said yes or no. */
export async function sendTracked<Result>(
  userId: string,
  pending: PendingRequest,
  send: (proof: Proof) => Promise<Result>,
  proof: Omit<Proof, 'requestId'>,
): Promise<Result> {
  await AsyncStorage.setItem(keyFor(userId), JSON.stringify(pending));
  return send({ ...proof, requestId: pending.requestId });
}

export function forgetPending(userId: string): Promise<void> {
  return AsyncStorage.removeItem(keyFor(userId));
}

/**
 * Never sends again: the server either gives the stored answer or voids the id for good.
 * Returns the receipt's address when the request had been carried out. Throws while the server is out of reach.
 */
export async function resolvePending(userId: string): Promise<string | undefined> {
  const stored = await AsyncStorage.getItem(keyFor(userId));
  if (!stored) return undefined;
  const { requestId, receiptPath }: PendingRequest = JSON.parse(stored);
  const answer = await api.post('/requests/{id}/resolve', { path: { id: requestId } }).catch((error) => {
    if (isUnknownOutcome(error) || error.status === 429 || error.status === 401) throw error;
  });
  await forgetPending(userId);
  const id = (answer as { id?: string } | undefined)?.id;
  return id && receiptPath ? `${receiptPath}/${id}` : undefined;
}
