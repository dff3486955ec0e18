import BookOpen from 'lucide-react-native/icons/book-open';
import Globe from 'lucide-react-native/icons/globe';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Type from 'lucide-react-native/icons/type';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { AboutHeader } from '@/components/about/AboutHeader';
import { AboutItem } from '@/components/about/AboutItem';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

const SECTIONS = [
  {
    name: 'privacy',
    items: [
      { name: 'storage', icon: Smartphone },
      { name: 'network', icon: Globe },
      { name: 'sharing', icon: Upload },
    ],
  },
  {
    name: 'credits',
    items: [
      { name: 'bibleText', icon: BookOpen },
      { name: 'questions', icon: ListChecks },
      { name: 'design', icon: Type },
    ],
  },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('backup.about.title')} />}>
      <AboutHeader />
      {SECTIONS.map((section) => (
        <ListSection key={section.name} title={t(`backup.about.${section.name}`)}>
          {section.items.map(({ name, icon }) => (
            <AboutItem
              key={name}
              icon={icon}
              title={t(`backup.about.${name}.title`)}
              text={t(`backup.about.${name}.text`)}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
