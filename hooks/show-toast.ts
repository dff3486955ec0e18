import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

type ToastKind = 'success' | 'info' | 'warning' | 'error';

export interface ToastContent {
  kind: ToastKind;
  message: string;
  action?: { label: string; onPress(): void };
}

const SHORT_VISIBILITY_MS = 2500;
const LONG_VISIBILITY_MS = 6000;

export function showToast(content: ToastContent): void {
  const isBrief = content.kind === 'success' && !content.action;
  Toast.show({
    type: 'card',
    props: content,
    visibilityTime: isBrief ? SHORT_VISIBILITY_MS : LONG_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
