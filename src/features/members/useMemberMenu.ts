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

/** Returns the menu that blocks or reports another `member`. */
export function useMemberMenu(
  member: MemberSummary,
  { isBlocked = false, options = [] }: MemberMenuOptions,
): MenuControls {
  const { t } = useTranslation('members');
  const { blockAction } = useBlockActions(member);
  const blockOption: Option = {
    icon: 'ban-outline',
    label: t('block.action'),
    isDestructive: true,
    onPress: blockAction.run,
  };
  return useMenu({
    title: member.nickname,
    options: isBlocked ? options : [...options, blockOption],
    report: { label: t('report.member'), onReport: useReportMember(member.id) },
  });
}
