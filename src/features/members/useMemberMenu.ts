import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/OptionRow';
import { useReportMember } from './queries/members';
import type { MemberSummary } from './schemas';
import { useBlockActions } from './useBlockActions';
import { useMenu, type MenuControls } from './useMenu';

interface MemberMenuOptions {
  isBlocked?: boolean;
  /** Listed before Block and Report. */
  options?: Option[];
}

/** Returns the menu that blocks or reports another `member`, who is null once deleted. */
export function useMemberMenu(
  member: MemberSummary | null,
  { isBlocked = false, options = [] }: MemberMenuOptions,
): MenuControls {
  const { t } = useTranslation('members');
  const { blockAction } = useBlockActions();
  const reportMember = useReportMember();
  const blockOption: Option = {
    icon: 'ban-outline',
    label: t('block.action'),
    isDestructive: true,
    onPress: () => member && blockAction.run(member),
  };
  return useMenu(
    member && {
      title: member.nickname,
      options: isBlocked ? options : [...options, blockOption],
      report: {
        label: t('report.member'),
        onReport: reason => reportMember({ memberId: member.id, reason }),
      },
    },
  );
}
