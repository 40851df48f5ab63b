import type {DriverStatus, OrderStatus, Point} from '@waybill/contract';

/** What the preview's panel shows of the back office. */
export interface PanelState {
  apiUrl: string;
  sampleOrders: boolean;
  mails: {to: string; text: string}[];
  drivers: {id: string; email: string; status: DriverStatus}[];
  orders: {reference: string; status: OrderStatus; tracking_token: string}[];
}

export type PanelAction =
  | {type: 'decide'; driverId: string; status: DriverStatus}
  | {type: 'book'; near: Point; count: number}
  | {type: 'cancel'; reference: string}
  | {type: 'sampleOrders'; on: boolean};
