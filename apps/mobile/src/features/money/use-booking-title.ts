import type { Booking } from '@childminder/core/money';
import { useCategories } from '@/features/categories/use-categories';
import { useLanguage } from '@/ui';

type Titled = Pick<Booking, 'kind' | 'categoryId' | 'counterparty' | 'description'>;

/** A cost is known by its shop and an income by what it was for. */
export function useBookingTitle(): (booking: Titled) => string {
  const categories = useCategories();
  const language = useLanguage();
  return (booking) => {
    const { kind, counterparty, description } = booking;
    const words = kind === 'income' ? description || counterparty : counterparty || description;
    return words || categories.of(booking).name[language];
  };
}
