import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Inline, Stack } from './layout';
import { directionOf } from './own-words';
import { Hint, Text } from './text';
import { radius, space, useLook } from './theme';
import { fontSizeAt } from './type-scale';

export interface FieldProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  hint?: string;
  error?: string;
  /** After the text, such as a unit. */
  end?: ReactNode;
  /** Figures and codes are typed left to right in both languages. */
  numeric?: boolean;
  large?: boolean;
}

/** The width of a bold digit, with a little to spare. */
const EMS_A_DIGIT = 0.6;

export function Field({ label, hint, error, end, numeric, large, onBlur, style, ...props }: FieldProps): ReactNode {
  const { colours, direction: ofApp, textScale } = useLook();
  const direction = (!numeric && directionOf(props.value ?? '')) || ofApp;
  const [focused, setFocused] = useState(false);
  const [room, setRoom] = useState(Number.POSITIVE_INFINITY);
  // A figure shrinks as it is typed, so that none of its digits scrolls out of sight.
  const fitting = numeric && props.value ? room / (props.value.length * EMS_A_DIGIT) : Number.POSITIVE_INFINITY;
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
          outlineColor: error ? colours.loss : colours.goldText,
        }}
      >
        <TextInput
          aria-label={label}
          inputMode={numeric ? 'numeric' : 'text'}
          placeholderTextColor={colours.outline}
          autoCorrect={false}
          allowFontScaling={false}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width - 2 * space.m)}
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
              fontSize: Math.max(13, Math.min(fitting, fontSizeAt(large ? 'title' : 'body', textScale))),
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
