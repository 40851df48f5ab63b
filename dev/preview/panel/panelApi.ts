import axios from 'axios';
import type {PanelAction, PanelState} from '../../panelState';

export async function fetchPanelState(): Promise<PanelState> {
  return (await axios.get('/panel')).data;
}

/** Returns the database's refusal, or an empty string. */
export async function sendPanelAction(action: PanelAction): Promise<string> {
  return (await axios.post('/panel', action)).data.refusal;
}
