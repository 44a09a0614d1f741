import type { Schemas } from '@goldsilver/client';
import { isOpenAt } from '@goldsilver/domain/calendar';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { Linking, ScrollView, View } from 'react-native';
import { api } from '~/api/client';
import { useGet, useNow, useOnline, usePages, useSave, useUnlocked } from '~/api/hooks';
import {
  Banner,
  Button,
  Empty,
  Failure,
  Field,
  Hint,
  IconButton,
  Loaded,
  OwnWords,
  radius,
  Screen,
  Stack,
  space,
  Text,
  useColours,
  useCrowded,
  useDirection,
  useFormat,
} from '~/ui';

/** Asking this often reaches every server process, with nothing to reconnect on a poor network. */
const CHAT_POLL_MS = 1_000;

function Bubble({ message: { fromOperator, text, sentAt } }: { message: Schemas['ChatMessage'] }): ReactNode {
  const { surface, plate } = useColours();
  const rightToLeft = useDirection() === 'rtl';
  return (
    <View
      testID={fromOperator ? 'reply' : 'message'}
      style={{
        maxWidth: '85%',
        // One's own messages are on the right in both languages.
        alignSelf: fromOperator === rightToLeft ? 'flex-end' : 'flex-start',
        backgroundColor: fromOperator ? surface : plate,
        borderRadius: radius.section,
        padding: space.m,
      }}
    >
      <OwnWords selectable colour={fromOperator ? 'ink' : 'onPlate'}>
        {text}
      </OwnWords>
      <Text size="caption" colour={fromOperator ? 'muted' : 'onPlateMuted'}>
        {useFormat().moment(sentAt)}
      </Text>
    </View>
  );
}

export function SupportScreen(): ReactNode {
  const { t } = useLingui();
  const [{ digits }, online, unlocked, focused, now] = [
    useFormat(),
    useOnline(),
    useUnlocked(),
    useIsFocused(),
    new Date(useNow(10_000)),
  ];
  const crowded = useCrowded();
  const support = useGet('/support').data;
  const enabled = unlocked && focused;
  const pages = usePages('/support/messages', { enabled });
  // Polling starts once the chat has loaded. Before that, each try would blink the error away.
  usePages('/support/messages', { enabled: enabled && Boolean(pages.data), refetchInterval: CHAT_POLL_MS });
  const messages = pages.data?.pages.flatMap(({ items }) => items).reverse() ?? [];
  const [text, setText] = useState('');
  const send = useSave(
    () => api.post('/support/messages', { body: { text } }),
    () => setText(''),
  );
  const list = useRef<React.ComponentRef<typeof ScrollView>>(null);

  const hour = (time = ''): string => digits(time.replace(/^0/, ''));
  const [chatOpen, phoneOpen] = [support && isOpenAt(support.chat, now), support && isOpenAt(support.phone, now)];
  const [opens, from, until] = [hour(support?.chat.opens), hour(support?.phone.opens), hour(support?.phone.closes)];
  const composer = (
    <>
      <Failure error={send.error} />
      <Field
        label={chatOpen || crowded ? t`Your message` : t`Leave a message, and we will answer when we open`}
        multiline
        maxLength={4_000}
        value={text}
        onChangeText={setText}
        style={{ minHeight: 54 }}
        testID="chat-text"
        end={
          <IconButton
            icon="send"
            label={t`Send`}
            disabled={!online || !text.trim() || send.isPending}
            onPress={send.mutate}
            testID="send"
          />
        }
      />
    </>
  );
  return (
    <Screen
      title={t`Support`}
      scrolls={false}
      footer={unlocked ? composer : <Button label={t`Sign in to chat`} to="/sign-in" testID="next-step" />}
    >
      <ScrollView
        ref={list}
        tabIndex={0}
        contentContainerStyle={{ padding: space.l, paddingTop: 0, gap: space.m }}
        onContentSizeChange={() =>
          messages.length > 0 && pages.data?.pages.length === 1 && list.current?.scrollToEnd({ animated: false })
        }
      >
        {support ? (
          <Stack gap="s">
            <Button
              kind="plain"
              icon="phone"
              label={t`Call us`}
              disabled={!phoneOpen || !support.phoneNumber}
              onPress={() => Linking.openURL(`tel:${support.phoneNumber}`)}
              testID="call"
            />
            <Hint centre>{t`From ${from} to ${until}, Tehran time`}</Hint>
          </Stack>
        ) : null}
        {pages.hasNextPage ? (
          <Button kind="quiet" label={t`Earlier messages`} onPress={pages.fetchNextPage} testID="earlier" />
        ) : null}
        {unlocked ? (
          <Loaded query={pages}>
            {() =>
              messages.length > 0 ? (
                messages.map((message) => <Bubble key={message.id} message={message} />)
              ) : (
                <Empty
                  icon="chat"
                  title={t`How can we help?`}
                  text={t`Write below, and our answer will appear here.`}
                />
              )
            }
          </Loaded>
        ) : null}
        {support &&
          (chatOpen ? (
            <Banner tone="good" testID="chat-open">{t`Chat is open.`}</Banner>
          ) : (
            <Banner tone="waiting" testID="chat-closed">{t`Chat is closed, opens at ${opens}.`}</Banner>
          ))}
      </ScrollView>
    </Screen>
  );
}
