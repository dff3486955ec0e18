import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { BookOrderList } from '@/components/reading/BookOrderList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { BookCode } from '@/lib/reading/books';

/** Each move reaches the plan form at once, so no way of leaving this screen loses it. */
export function BookOrderScreen({ route, navigation }: ScreenProps<'BookOrder'>) {
  const { initialOrder, openerRouteKey } = route.params;
  const { t } = useTranslation();
  const [bookOrder, setBookOrder] = useState([...initialOrder]);
  const changeOrder = (nextOrder: BookCode[]) => {
    setBookOrder(nextOrder);
    navigation.dispatch({
      ...CommonActions.setParams({ bookOrder: nextOrder }),
      source: openerRouteKey,
    });
  };
  return (
    <Screen
      behavior="fixed"
      header={<ScreenHeader title={t('reading.order.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <BookOrderList bookOrder={bookOrder} onChange={changeOrder} />
    </Screen>
  );
}
