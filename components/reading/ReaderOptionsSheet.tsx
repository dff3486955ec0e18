import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useTranslation } from 'react-i18next';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { StepperRow } from '@/components/ui/StepperRow';
import { useSettings } from '@/contexts/app-contexts';
import { useSaveSettings } from '@/hooks/settings/use-settings-mutations';
import type { Overlay } from '@/hooks/use-overlay';
import { READER_FONT_SIZE_RANGE } from '@/lib/settings/settings';
import { WebsiteRow } from './WebsiteRow';

interface ReaderOptionsSheetProps {
  overlay: Overlay;
  websiteUrl: string;
}

export function ReaderOptionsSheet({ overlay, websiteUrl }: ReaderOptionsSheetProps) {
  const { t } = useTranslation();
  const { readerFontSize } = useSettings();
  const { mutate: saveSettings } = useSaveSettings();
  return (
    <Sheet isOpen={overlay.isOpen} title={t('reading.reader.options')} onClose={overlay.close}>
      <ListSection>
        <StepperRow
          icon={ALargeSmall}
          label={t('reading.reader.textSize')}
          value={readerFontSize}
          range={READER_FONT_SIZE_RANGE}
          onChange={(size) => saveSettings({ readerFontSize: size })}
        />
        <WebsiteRow url={websiteUrl} onOpen={overlay.close} />
      </ListSection>
    </Sheet>
  );
}
