import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Directed, Inline } from './layout';
import { Scroller } from './scroller';
import { Text } from './text';
import { COLUMN_WIDTH, radius, space, useColours, useDirection } from './theme';

/** Mount it to show it. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const { scrim, ground, line } = useColours();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose} aria-label={title}>
      <Directed
        direction={useDirection()}
        style={{ flex: 1, backgroundColor: scrim, paddingTop: insets.top + space.l }}
      >
        <KeyboardAvoidingView
          behavior={Platform.OS === 'web' ? undefined : 'padding'}
          style={{ flex: 1, justifyContent: 'flex-end', alignItems: 'center' }}
        >
          <View
            testID="sheet"
            style={{
              width: '100%',
              maxWidth: COLUMN_WIDTH,
              flexShrink: 1,
              backgroundColor: ground,
              borderTopWidth: 1,
              borderColor: line,
              borderTopLeftRadius: radius.section,
              borderTopRightRadius: radius.section,
              paddingBottom: insets.bottom,
            }}
          >
            <Inline style={{ paddingStart: space.l, paddingEnd: space.s, paddingVertical: space.s }}>
              <Text fill bold size="heading" role="heading" maxFontSizeMultiplier={1.25}>
                {title}
              </Text>
              <IconButton icon="close" label={t`Close`} onPress={onClose} testID="close-sheet" />
            </Inline>
            <Scroller>{children}</Scroller>
          </View>
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}
