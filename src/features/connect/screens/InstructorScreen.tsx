import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { RouteProps } from '../../../navigation/routes';
import {
  combineResources,
  PlaceholderScreen,
  ProfileView,
  requireMembership,
  useMemberDetail,
} from '../../members';
import { RequestCard } from '../components/RequestCard';
import { RequestSheet } from '../components/RequestSheet';
import { useRequests } from '../queries/requests';
import { useOpenThread } from '../useOpenThread';

export const InstructorScreen = requireMembership(Instructor);

function Instructor({ route }: RouteProps<'ConnectInstructor'>): ReactNode {
  const { t } = useTranslation(['connect', 'members']);
  const { instructorId } = route.params;
  const requests = useRequests({ memberId: instructorId });
  const instructor = combineResources(useMemberDetail(instructorId), requests);
  const openThread = useOpenThread();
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
        <RequestSheet
          instructor={instructor.value}
          onClose={() => setIsWriting(false)}
        />
      )}
    </ProfileView>
  );
}
