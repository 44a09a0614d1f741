import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { radius } from '~/ui';

export default function Video({ url }: { url: string }): ReactNode {
  return (
    <VideoView
      player={useVideoPlayer(url)}
      nativeControls
      contentFit="contain"
      testID="video"
      style={{ width: '100%', height: 460, borderRadius: radius.section, backgroundColor: 'black' }}
    />
  );
}
