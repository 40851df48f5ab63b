import {useState} from 'react';
import {getActiveJobs} from '@/entities/job/model/activeJobs';
import {raiseNotice} from '@/entities/notice/model/notices';
import {chooseOnline, useOnline} from '@/entities/shift/model/shift';
import {useAccount} from '@/shared/account/account';
import {firstShiftSlice} from './firstShift';

type Question = 'sharingLocation' | 'offlineWithJobs';

export interface OnlineSwitch {
  online: boolean;
  question: Question | null;
  toggle(): void;
  askPermissions(): Promise<void>;
  goOffline(): void;
  closeQuestion(): void;
}

export function useOnlineSwitch(): OnlineSwitch {
  const account = useAccount();
  const {device, services} = account;
  const firstShift = account.storeOf(firstShiftSlice);
  const online = useOnline();
  const [question, setQuestion] = useState<Question | null>(null);

  function goOnline(): void {
    chooseOnline(account, true);
    if (!firstShift.getState().chargerTipShown) {
      raiseNotice(account, {kind: 'chargerTip'});
      firstShift.setState({chargerTipShown: true});
    }
  }

  function goOffline(): void {
    setQuestion(null);
    chooseOnline(account, false);
  }

  function needsPermissions(): boolean {
    const {location, notifications} = device.getState().grants;
    const hasAll = location === 'always' && notifications;
    return (
      location === 'none' ||
      (!hasAll && !firstShift.getState().permissionsAsked)
    );
  }

  return {
    online,
    question,
    goOffline,
    closeQuestion: () => setQuestion(null),

    toggle() {
      if (online && getActiveJobs(account).length > 0) {
        setQuestion('offlineWithJobs');
      } else if (online) {
        goOffline();
      } else if (needsPermissions()) {
        setQuestion('sharingLocation');
      } else {
        goOnline();
      }
    },

    async askPermissions() {
      setQuestion(null);
      const grants = await services.permissions.request();
      device.setState({grants});
      firstShift.setState({permissionsAsked: true});
      if (grants.location !== 'none') {
        goOnline();
      }
    },
  };
}
