import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { ProgressBar, type ProgressProps } from './ProgressBar';
import { Column, Row } from './Stack';

/** One row of a horizontal bar chart. */
export function LabeledBar({
  valueText,
  ...progressProps
}: ProgressProps & { valueText: string }): ReactNode {
  return (
    <Column gap={6}>
      <Row gap={12}>
        <Column isExpanded>
          <AppText variant="supporting" numberOfLines={3}>
            {progressProps.label}
          </AppText>
        </Column>
        <AppText variant="labelStrong">{valueText}</AppText>
      </Row>
      <ProgressBar thickness={8} {...progressProps} />
    </Column>
  );
}
