import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useServiceMutation } from '@/hooks/use-database';
import type { BookCode } from '@/lib/reading/books';
import { getPlanBookOrder, type PlanChoices } from '@/lib/reading/plan';
import { extendOverduePlan, savePlan } from '@/services/reading/plan-service';

export interface PlanDraft {
  choices: PlanChoices;
  hasChanges: boolean;
  changeChoices(changes: Partial<Pick<PlanChoices, 'type' | 'lengthDays'>>): void;
  openBookOrder(): void;
}

/** The state of a plan form. `editedBookOrder` is the route param that BookOrder sets. */
export function usePlanDraft(initialChoices: PlanChoices, editedBookOrder?: BookCode[]): PlanDraft {
  const navigation = useNavigation();
  const route = useRoute();
  const [initial] = useState(initialChoices);
  const [{ type, lengthDays }, setFields] = useState(initialChoices);
  const choices = { type, lengthDays, bookOrder: editedBookOrder ?? initial.bookOrder };
  const bookOrder = getPlanBookOrder(choices);
  return {
    choices,
    hasChanges:
      type !== initial.type ||
      lengthDays !== initial.lengthDays ||
      bookOrder.join() !== getPlanBookOrder(initial).join(),
    changeChoices: (changes) => setFields((current) => ({ ...current, ...changes })),
    openBookOrder: () =>
      navigation.navigate('BookOrder', { initialOrder: bookOrder, openerRouteKey: route.key }),
  };
}

export function useSavePlan() {
  return useServiceMutation(savePlan);
}

export function useExtendPlan() {
  return useServiceMutation(extendOverduePlan);
}
