import type { ReactNode } from 'react';
import { spacing } from '../theme/spacing';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 60;

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

export function ScreenTitle({ title, subtitle, accessory }: ScreenTitleProps) {
  return (
    <Row style={{ paddingVertical: spacing.xs }}>
      <Column flex={1} gap="xs">
        <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </Text>
        {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
      </Column>
      {accessory}
    </Row>
  );
}
