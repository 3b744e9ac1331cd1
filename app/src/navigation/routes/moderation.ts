import { moderationEndpoints } from '@lca/contract/moderation';
import { DeleteAccountScreen } from '../../screens/accounts/delete-account-screen';
import { ActionScreen } from '../../screens/moderation/action-screen';
import { ModerationScreen } from '../../screens/moderation/moderation-screen';
import { ReportScreen } from '../../screens/moderation/report-screen';
import { createSheetOptions } from '../sheet-options';

const ACTION_PATTERN = moderationEndpoints.applyAction.body.shape.action.options.join('|');

export const moderationRoutes = {
  Report: {
    screen: ReportScreen,
    linking: 'report/:targetType(listing|message|show|user)/:targetId',
    options: createSheetOptions('Report'),
  },
  Moderation: {
    screen: ModerationScreen,
    linking: 'moderation/:section(reports|search|payments|log)?',
    options: { title: 'Moderation' },
  },
  ModeratorAction: {
    screen: ActionScreen,
    linking: `moderation/:action(${ACTION_PATTERN})/:targetId`,
    options: createSheetOptions('Moderation'),
  },
  DeleteAccount: {
    screen: DeleteAccountScreen,
    linking: 'delete-account',
    options: { title: 'Delete account' },
  },
};
