import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStores } from '../../storage/StoresContext';
import { createThreadStore } from './threadStore';

/** Has the screen reader speak each new reply, but not a loaded or restored one. */
export function useReplyAnnouncements(): void {
  const threadStore = useStores().getStore(createThreadStore);
  useEffect(
    () =>
      threadStore.subscribe(({ thread, messages: [message] }, previous) => {
        const isAppended =
          thread.id === previous.thread.id &&
          thread.messageCount > previous.thread.messageCount;
        if (isAppended && message?.role === 'bot') {
          AccessibilityInfo.announceForAccessibility(message.text);
        }
      }),
    [threadStore],
  );
}
