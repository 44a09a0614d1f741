import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Inline, Stack } from './layout';
import { Hint, Text } from './text';
import { radius, space, typeScale, useColours, useDirection } from './theme';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** After the text, such as a unit. */
  end?: ReactNode;
  /** Figures and codes are typed left to right in both languages. */
  numeric?: boolean;
  large?: boolean;
}

export function Field({ label, hint, error, end, numeric, large, onBlur, style, ...props }: FieldProps): ReactNode {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const direction = useDirection();
  return (
    <Stack gap="xs">
      <Hint aria-hidden>{label}</Hint>
      <Inline
        gap="xs"
        style={{
          borderWidth: 1,
          borderRadius: radius.control,
          backgroundColor: colours.surface,
          borderColor: error ? colours.loss : colours.outline,
          outlineWidth: focused ? 2 : 0,
          outlineStyle: 'solid',
          outlineColor: colours.goldText,
        }}
      >
        <TextInput
          aria-label={label}
          inputMode={numeric ? 'numeric' : 'text'}
          placeholderTextColor={colours.outline}
          autoCorrect={false}
          {...props}
          {...{ dir: numeric ? 'ltr' : direction, 'aria-invalid': Boolean(error) }}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            {
              flex: 1,
              minWidth: 0,
              minHeight: props.multiline ? 96 : 54,
              paddingHorizontal: space.m,
              paddingVertical: space.s,
              color: colours.ink,
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
            {
              fontSize: typeScale[large ? 'title' : 'body'].fontSize,
              fontFamily: large ? 'VazirmatnBold' : 'Vazirmatn',
              textAlign: direction === 'rtl' ? 'right' : 'left',
            },
            style,
          ]}
        />
        {end ? (
          <View style={{ paddingEnd: space.m }}>
            {typeof end === 'string' ? <Text colour="muted">{end}</Text> : end}
          </View>
        ) : null}
      </Inline>
      {error ? (
        <Text size="small" colour="loss" role="alert" testID={`${props.testID}-error`}>
          {error}
        </Text>
      ) : hint ? (
        <Hint testID={`${props.testID}-hint`}>{hint}</Hint>
      ) : null}
    </Stack>
  );
}

export function PinField(props: FieldProps): ReactNode {
  return (
    <Field
      numeric
      large
      secureTextEntry
      maxLength={6}
      autoComplete="off"
      {...props}
      style={{ textAlign: 'center', letterSpacing: 8 }}
    />
  );
}
