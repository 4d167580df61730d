import type { Tone } from '@/components/ui/tones';
import { i18n } from '@/i18n';
import type { TransactionState } from '@/stores/entitlementState';

/** Returns null if there is nothing to report, which includes a cancelled transaction. */
export function describeTransactionOutcome(
  transaction: TransactionState,
): { text: string; tone: Tone } | null {
  switch (transaction.status) {
    case 'idle':
    case 'purchasing':
    case 'restoring':
      return null;
    case 'purchased':
    case 'restored':
      return { text: i18n.t(`subscription.outcome.${transaction.status}`), tone: 'success' };
    case 'pending':
    case 'nothingToRestore':
      return { text: i18n.t(`subscription.outcome.${transaction.status}`), tone: 'info' };
    case 'offline':
      return { text: i18n.t('subscription.outcome.offline'), tone: 'error' };
    case 'refused':
      return { text: transaction.message ?? i18n.t('subscription.outcome.refused'), tone: 'error' };
  }
}
