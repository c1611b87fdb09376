import { useState, type ReactElement, type ReactNode } from 'react';

import { countCodePoints } from '@diwan/contract';

import { formatNumber } from '../../locale';
import { Column, Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { TextInput, type TextInputProps } from '../atoms/TextInput';
import { useStyles } from './TextField.styles';

export interface TextFieldProps extends TextInputProps {
  error?: string;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing, and the form rejects it. */
  characterLimit?: number;
  accessory?: ReactNode;
}

export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const count = countCodePoints(text);
  return (
    <Text
      variant="caption"
      color={count > limit ? 'danger' : 'textMuted'}
    >{`${formatNumber(count)}/${formatNumber(limit)}`}</Text>
  );
}

export function TextField({
  error,
  hint,
  characterLimit,
  accessory,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs">
      <Text variant="label" weight="bold">
        {props.label}
      </Text>
      <Row
        gap="xs"
        style={[styles.box, isFocused && styles.boxFocused, error ? styles.boxInvalid : null]}
      >
        <TextInput
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput]}
        />
        {characterLimit !== undefined && (
          <CharacterCounter text={props.value ?? ''} limit={characterLimit} />
        )}
        {accessory}
      </Row>
      {error ? (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="label" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
