import type { ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';

import { Column, Illustration, Text } from '../../components';

export function SheetNotice({
  icon,
  title,
  message,
}: {
  icon: LucideIcon;
  title: string;
  message: string;
}): ReactElement {
  return (
    <Column gap="xs" align="center">
      <Illustration icon={icon} size={104} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Column>
  );
}
