/** Removes the listener whose registration returned it. */
export type Unsubscribe = () => void;

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
