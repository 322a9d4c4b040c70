import { Column } from './Column';
import { Text } from './Text';

export function Paragraph({ title, text }: { title: string; text: string }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="overline" color="primary">
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}
