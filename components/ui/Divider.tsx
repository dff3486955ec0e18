import { View } from 'react-native';
import { useTheme } from '@/theme/theme-context';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.control }} />;
}
