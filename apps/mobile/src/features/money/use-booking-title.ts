import type { Booking } from '@childminder/core/money';
import type { Income } from '@childminder/core/records';
import { useCategories } from '@/features/categories/use-categories';
import { useLanguage } from '@/ui';

/** A bank's description can run to several lines. */
export const MAX_TITLE_LENGTH = 60;

type Titled = Pick<Booking, 'kind' | 'categoryId' | 'counterparty' | 'description'> &
  Pick<Income, 'fromHours'>;

/** Who paid or was paid, except for income from hours: there the month and the child say more. */
export function useBookingTitle(): (booking: Titled) => string {
  const categories = useCategories();
  const language = useLanguage();
  return (booking) => {
    const { fromHours, counterparty, description } = booking;
    const words = (!fromHours && counterparty) || description || categories.of(booking).name[language];
    return words.slice(0, MAX_TITLE_LENGTH);
  };
}
