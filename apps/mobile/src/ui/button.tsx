import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, TARGET, useColours, useCrowded } from './theme';

export interface Action {
  to?: Href;
  onPress?(): unknown;
  testID?: string;
}

export function act({ to, onPress }: Action): void {
  onPress?.();
  if (to) router.navigate(to);
}

interface Props extends Action {
  label: string;
  kind?: 'main' | 'plain' | 'quiet' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** For screen readers, where the label does not say what pressing does. */
  hint?: string;
}

export function Button({ label, kind = 'main', icon, disabled, busy, hint, testID, ...action }: Props): ReactNode {
  const colours = useColours();
  const colour = disabled
    ? 'muted'
    : ({ main: 'onGold', plain: 'ink', quiet: 'goldText', danger: 'loss' } as const)[kind];
  // Beside a label that wraps, an icon would be left alone at the edge.
  const mayWrap = useCrowded() && label.includes(' ');
  const bordered = kind === 'plain' || kind === 'danger';
  return (
    <Pressable
      role="button"
      testID={testID}
      disabled={disabled || busy}
      aria-busy={busy}
      accessibilityHint={hint}
      onPress={() => act(action)}
      style={({ pressed }) => ({
        minHeight: kind === 'quiet' ? TARGET : 56,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.s,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        borderRadius: radius.control,
        borderWidth: bordered ? 1 : 0,
        borderColor: disabled ? colours.line : colours.outline,
        backgroundColor: kind !== 'main' ? 'transparent' : disabled ? colours.sunken : colours.gold,
        opacity: pressed ? 0.7 : 1,
      })}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        icon && !mayWrap && <Icon name={icon} colour={colour} size={22} />
      )}
      <Text bold centre colour={colour}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  icon,
  label,
  marked,
  disabled,
  testID,
  ...action
}: Action & { icon: IconName; label: string; marked?: boolean; disabled?: boolean }): ReactNode {
  const { sunken, loss } = useColours();
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      disabled={disabled}
      onPress={() => act(action)}
      style={({ pressed }) => ({
        width: TARGET,
        height: TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        backgroundColor: pressed ? sunken : 'transparent',
      })}
    >
      <Icon name={icon} colour={disabled ? 'outline' : 'ink'} />
      {marked ? (
        <View
          style={{
            position: 'absolute',
            top: 10,
            end: 10,
            width: 10,
            height: 10,
            borderRadius: 5,
            backgroundColor: loss,
          }}
        />
      ) : null}
    </Pressable>
  );
}
