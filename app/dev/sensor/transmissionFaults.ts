/** Changes the notifications of one message on their way to the phone. */
export type TransmissionFault = (notifications: Uint8Array[]) => Uint8Array[];

export const TRANSMISSION_FAULTS = {
  lostFirstFragment: (notifications) => notifications.slice(1),
  lostMiddleFragment: (notifications) =>
    notifications.filter((_, index) => index !== Math.floor(notifications.length / 2)),
  lostLastFragment: (notifications) => notifications.slice(0, -1),
  lostMessage: () => [],
  duplicateFragment: (notifications) => [notifications[0], ...notifications],
  duplicateMessage: (notifications) => [...notifications, ...notifications],
} satisfies Record<string, TransmissionFault>;
