import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Composer } from '../../../components/Composer';
import type { Option } from '../../../components/OptionRow';
import { Screen } from '../../../components/Screen';
import { useAppStore } from '../../../storage/StoresContext';
import { useMember, useMemberMenu, type PagedResource } from '../../members';
import { getOtherNickname } from '../getOtherNickname';
import { createMessageOutbox } from '../messageOutbox';
import { useDeletedMessageEviction } from '../queries/messages';
import {
  MAX_MESSAGE_LENGTH,
  type ConnectMessage,
  type ConnectRequest,
} from '../schemas';
import { useReadMarker } from '../useReadMarker';
import { useWithdrawAction } from '../useWithdrawAction';
import { AnswerButtons } from './AnswerButtons';
import { ThreadMessages } from './ThreadMessages';
import { ThreadTitle } from './ThreadTitle';

interface ConversationProps {
  request: ConnectRequest;
  messages: PagedResource<ConnectMessage>;
}

export function Conversation({
  request,
  messages,
}: ConversationProps): ReactNode {
  const { t } = useTranslation('connect');
  const [composerHeight, setComposerHeight] = useState(0);
  const endAction = useWithdrawAction(request);
  const endOption: Option = {
    icon: 'exit-outline',
    label: t('end.action'),
    isDestructive: true,
    onPress: endAction.run,
  };
  const { menuButton, menuSheet } = useMemberMenu(request.otherMember, {
    options: request.status === 'accepted' ? [endOption] : [],
  });
  useReadMarker(request, messages.value);
  useDeletedMessageEviction(request, messages.value);

  return (
    <Screen
      title={
        request.otherMember ? (
          <ThreadTitle member={request.otherMember} />
        ) : (
          getOtherNickname(request)
        )
      }
      actions={request.otherMember ? [menuButton] : []}
      footer={
        <ThreadControls
          request={request}
          onComposerHeightChange={setComposerHeight}
        />
      }
    >
      <ThreadMessages
        request={request}
        messages={messages}
        composerHeight={composerHeight}
      />
      {menuSheet}
    </Screen>
  );
}

interface ThreadControlsProps {
  request: ConnectRequest;
  onComposerHeightChange(height: number): void;
}

function ThreadControls({
  request,
  onComposerHeightChange,
}: ThreadControlsProps): ReactNode {
  const { t } = useTranslation('connect');
  const isInstructor = useMember().id === request.instructorId;
  const addItem = useAppStore(createMessageOutbox, state => state.addItem);
  const withdrawAction = useWithdrawAction(request);

  if (request.status !== 'pending') {
    return (
      <Composer
        label={t('thread.message')}
        maxLength={MAX_MESSAGE_LENGTH}
        closedMessage={
          request.status === 'accepted' ? undefined : t('thread.closed')
        }
        onSend={text => addItem({ requestId: request.id, text })}
        onHeightChange={onComposerHeightChange}
      />
    );
  }
  return isInstructor ? (
    <AnswerButtons requestId={request.id} />
  ) : (
    <Button
      isExpanded
      variant="secondary"
      label={t('withdraw.action')}
      isBusy={withdrawAction.isPending}
      onPress={withdrawAction.run}
    />
  );
}
