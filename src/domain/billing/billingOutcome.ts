export type PurchaseOutcome = 'purchased' | 'pending' | 'canceled' | 'failed';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'failed';
