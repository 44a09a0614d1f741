import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './text';
import { radius, space, TARGET, useCrowded, useLook } from './theme';

interface Props<Value extends string> {
  /** Read out by screen readers. */
  label: string;
  options: Partial<Record<Value, string>>;
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  /** Each option's test id is this, a dash and its value. */
  testID: string;
  /** Separate chips that wrap, for more options than a line holds. */
  chips?: boolean;
}

export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
  chips,
}: Props<Value>): ReactNode {
  const {
    colours: { sunken, ink, gold },
    textScale,
  } = useLook();
  const count = Object.keys(options).length;
  // Two and two, rather than three and one.
  const across = useCrowded() && count === 4 ? 2 : count;
  // Pairs that stand one above another are halved exactly, unless large text needs the slack.
  const shared = count === 2 && textScale === 1 ? 99.8 : 90;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        { flexDirection: 'row', flexWrap: 'wrap' },
        chips ? { gap: space.s } : { backgroundColor: sunken, borderRadius: radius.control },
      ]}
    >
      {(Object.entries(options) as [Value, string][]).map(([option, text]) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          testID={`${testID}-${option}`}
          onPress={() => onChange(option)}
          style={({ pressed }) => ({
            flexGrow: chips ? 0 : 1,
            minWidth: chips ? TARGET : `${shared / across}%`,
            maxWidth: '100%',
            minHeight: TARGET,
            justifyContent: 'center',
            paddingHorizontal: chips ? space.m : space.xs * textScale ** 2,
            borderRadius: radius.control,
            borderBottomWidth: option === value ? 2 : 0,
            borderColor: gold,
            backgroundColor: option === value ? ink : sunken,
            opacity: pressed ? 0.7 : 1,
          })}
        >
          <Text
            centre
            size={chips ? 'small' : 'body'}
            bold={option === value}
            colour={option === value ? 'surface' : 'ink'}
          >
            {text}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
