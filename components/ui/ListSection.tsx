import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows on one card, with a divider between each two. */
export function ListSection({ title, footnote, children }: ListSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={layout.tightStack}>
      {title !== undefined && <SectionLabel title={title} />}
      <Card style={{ paddingVertical: 0 }}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}
