import FileX from 'lucide-react-native/icons/file-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { BackupProblem } from '@/lib/backup/backup-error';
import { describeProblem } from '@/lib/backup/problem-text';
import { layout } from '@/theme/layout';
import { sizes } from '@/theme/tokens';

interface ImportProblemProps {
  problem: BackupProblem;
  onPickFile(): void;
}

export function ImportProblem({ problem, onPickFile }: ImportProblemProps) {
  const { t } = useTranslation();
  const { location, cause } = describeProblem(problem, t);
  const title = t('backup.problem.title');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <>
      <Card style={layout.tightStack}>
        <View style={layout.row}>
          <Icon icon={FileX} color="error" size={sizes.headerIcon} />
          <AppText role="heading" variant="heading" style={layout.fill}>
            {title}
          </AppText>
        </View>
        <View>
          {location !== null && <AppText variant="bodyMedium">{location}</AppText>}
          <AppText>{cause}</AppText>
        </View>
        <AppText variant="small" color="textSecondary">
          {t('backup.problem.unchanged')}
        </AppText>
      </Card>
      <Button label={t('backup.problem.pickAnother')} onPress={onPickFile} />
    </>
  );
}
