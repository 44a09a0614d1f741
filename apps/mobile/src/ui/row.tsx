import { type ReactNode, use } from 'react';
import { Pressable, View } from 'react-native';
import { type Action, act } from './button';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Hint, Text, WidthTaken } from './text';
import { space, useColours, useCrowded } from './theme';

interface Props extends Action {
  label: string;
  hint?: ReactNode;
  /** Text, or a figure. It moves under the label when the two do not fit side by side. */
  value?: ReactNode;
  icon?: IconName;
  start?: ReactNode;
  /** Makes the row one of a set of choices, or with `toggle` a switch. */
  selected?: boolean;
  toggle?: boolean;
}

export function Row({ label, hint, value, icon, start, selected, toggle, testID, ...action }: Props): ReactNode {
  const { sunken } = useColours();
  const pressable = Boolean(action.to ?? action.onPress);
  const isFact = !pressable && value !== undefined && !start && !icon;
  const mark = selected === undefined ? 'forward' : toggle ? (selected ? 'on' : 'off') : selected ? 'done' : 'circle';
  const [crowded, markSize] = [useCrowded(), toggle ? 36 : 22];
  // Between a picture and an arrow, large text would have room for one word a line.
  const above = crowded && pressable ? start : undefined;
  const lead = above ? undefined : (start ?? (icon && !crowded && <Icon name={icon} colour="goldText" />));
  const taken = use(WidthTaken) + (lead ? (start ? 64 : 24) + space.m : 0) + (pressable ? markSize + space.m : 0);
  const content = (
    <Inline style={{ minHeight: pressable ? 56 : 48, paddingHorizontal: space.l, paddingVertical: space.s }}>
      {lead}
      <WidthTaken value={taken}>
        <View
          style={{
            flex: 1,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
            columnGap: space.m,
          }}
        >
          <View style={{ flexShrink: 1 }}>
            {above ? <View style={{ alignSelf: 'flex-start', paddingTop: space.s }}>{above}</View> : null}
            <Text colour={isFact ? 'muted' : 'ink'}>{label}</Text>
            {typeof hint === 'string' ? <Hint>{hint}</Hint> : hint}
          </View>
          <View
            style={[{ flexShrink: 1 }, !crowded && { marginStart: pressable ? 0 : 'auto', alignItems: 'flex-end' }]}
          >
            {typeof value === 'string' ? <Text bold>{value}</Text> : value}
          </View>
        </View>
      </WidthTaken>
      {pressable ? <Icon name={mark} colour={selected ? 'goldText' : 'outline'} size={markSize} /> : null}
    </Inline>
  );
  if (!pressable) return <View testID={testID}>{content}</View>;
  return (
    <Pressable
      role={selected === undefined ? 'button' : toggle ? 'switch' : 'radio'}
      aria-checked={selected}
      testID={testID}
      onPress={() => act(action)}
      style={({ pressed }) => pressed && { backgroundColor: sunken }}
    >
      {content}
    </Pressable>
  );
}
