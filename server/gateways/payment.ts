export type PaymentGateway = Record<never, never>;

export const createLocalPayments = (): PaymentGateway => ({});
