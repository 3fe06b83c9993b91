import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useToast } from '../../../components/ToastProvider';
import type { RouteProps } from '../../../navigation/routes';
import {
  combineResources,
  PlaceholderScreen,
  ProfileView,
  requireMembership,
  useMemberDetail,
} from '../../members';
import { RequestCard } from '../components/RequestCard';
import { useCreateRequest, useRequests } from '../queries/requests';
import { requestMessageSchema } from '../schemas';
import { useOpenThread } from '../useOpenThread';

export const InstructorScreen = requireMembership(Instructor);

function Instructor({ route }: RouteProps<'ConnectInstructor'>): ReactNode {
  const { t } = useTranslation(['connect', 'common', 'members']);
  const { instructorId } = route.params;
  const requests = useRequests({ memberId: instructorId });
  const instructor = combineResources(useMemberDetail(instructorId), requests);
  const createRequest = useCreateRequest(instructorId);
  const openThread = useOpenThread();
  const { showToast } = useToast();
  const [isWriting, setIsWriting] = useState(false);
  // After a change of roles, the list can also hold a request in the other direction.
  const request = requests.value?.find(
    item => item.instructorId === instructorId,
  );

  if (!instructor.value || !requests.value) {
    return (
      <PlaceholderScreen
        title={t('members:profile.title')}
        resource={instructor}
      />
    );
  }

  const footer = request ? (
    <Button
      isExpanded
      label={t(
        request.status === 'accepted' ? 'request.openThread' : 'request.view',
      )}
      onPress={() => openThread(request)}
    />
  ) : (
    !instructor.value.isBlocked && (
      <Button
        isExpanded
        label={t('request.create')}
        onPress={() => setIsWriting(true)}
      />
    )
  );

  return (
    <ProfileView member={instructor.value} footer={footer}>
      {request && <RequestCard request={request} />}
      {isWriting && !request && (
        <TextPromptSheet
          title={t('request.to', { nickname: instructor.value.nickname })}
          field={{
            multiline: true,
            label: t('request.messageField'),
            hint: t('request.messageHint'),
          }}
          schema={requestMessageSchema}
          submitLabel={t('common:send')}
          onSubmit={async message => {
            await createRequest(message);
            showToast(t('request.sent'));
          }}
          onClose={() => setIsWriting(false)}
        />
      )}
    </ProfileView>
  );
}
