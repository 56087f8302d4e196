import type { Booking } from '@childminder/core/money';
import { useRecord } from '@/data';

export function useBooking(id: string | undefined): Booking | undefined {
  const [expense, income] = [useRecord('expense', id), useRecord('income', id)];
  return expense ?? income;
}
