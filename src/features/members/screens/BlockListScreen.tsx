import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Avatar } from '../components/Avatar';
import { ResourceList } from '../components/ResourceList';
import { useBlockedMembers } from '../queries/blocks';
import { requireMembership } from '../requireMembership';
import type { Member } from '../schemas';
import { useBlockActions } from '../useBlockActions';

export const BlockListScreen = requireMembership(BlockList);

function BlockList(): ReactNode {
  const { t } = useTranslation('members');
  const blockedMembers = useBlockedMembers();
  return (
    <Screen title={t('block.listTitle')}>
      <ResourceList
        resource={blockedMembers}
        renderItem={member => (
          <BlockedMemberRow key={member.id} member={member} />
        )}
        emptyState={
          <EmptyState
            icon="ban-outline"
            title={t('block.emptyTitle')}
            description={t('block.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}

function BlockedMemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('members');
  const { unblockAction } = useBlockActions();
  return (
    <ListRow
      title={member.nickname}
      startContent={<Avatar member={member} />}
      endControl={
        <View style={styles.button}>
          <Button
            size="small"
            variant="secondary"
            label={t('block.undo')}
            isBusy={unblockAction.isPending}
            onPress={() => unblockAction.run(member)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ button: { marginEnd: 10 } });
