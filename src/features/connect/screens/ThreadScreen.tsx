import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../../navigation/routes';
import {
  combineResources,
  PlaceholderScreen,
  requireMembership,
} from '../../members';
import { Conversation } from '../components/Conversation';
import { useMessages } from '../queries/messages';
import { useRequest } from '../queries/requests';

export const ThreadScreen = requireMembership(Thread);

function Thread({ route }: RouteProps<'ConnectThread'>): ReactNode {
  const { t } = useTranslation('connect');
  const request = useRequest(route.params.requestId);
  const messages = useMessages(route.params.requestId);
  return request.value ? (
    <Conversation
      request={request.value}
      messages={combineResources(messages, request)}
    />
  ) : (
    <PlaceholderScreen
      title={t('title')}
      resource={combineResources(request, messages)}
    />
  );
}
