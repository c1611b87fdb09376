import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { Card } from '../atoms/Card';
import { Column } from '../atoms/Stack';
import { Text } from '../atoms/Text';

/** A titled card of rows, with a divider between them. */
export function Section({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const { color, spacing } = useTheme();
  return (
    <Column gap="xs">
      {title !== undefined && (
        <Text role="heading" variant="label" weight="bold">
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as ReactElement).key}>
            {index > 0 && (
              <View style={{ height: 1, marginStart: spacing.md, backgroundColor: color.border }} />
            )}
            {child}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}
