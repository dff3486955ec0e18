import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlay } from './use-overlay';

export interface LeaveGuard {
  /** True while the user is asked whether to leave. */
  isAsking: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Goes back without asking, as after a save. */
  leaveScreen(): void;
}

/** While `hasChanges`, holds back every way of leaving: button, swipe and Android back. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const question = useOverlay<NavigationAction>();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else question.open(data.action);
  });

  return {
    isAsking: question.isOpen,
    cancelLeave: question.close,
    confirmLeave() {
      question.close();
      if (question.value) navigation.dispatch(question.value);
    },
    leaveScreen() {
      isLeaveAllowedRef.current = true;
      navigation.goBack();
    },
  };
}
