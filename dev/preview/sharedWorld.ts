import {createStore} from 'zustand';
import {FRESH_INSTALL, type World, type WorldStore} from './standIns/world';

declare global {
  interface Window {
    waybillWorld?: WorldStore;
  }
}

function loadWorld(): WorldStore {
  const saved = JSON.parse(localStorage.getItem('world') ?? '{}');
  const store = createStore<World>(() => ({...FRESH_INSTALL, ...saved}));
  store.subscribe(state =>
    localStorage.setItem('world', JSON.stringify(state)),
  );
  return store;
}

/** One world for the panel and the phone's frame, made by whichever loads first. */
export const world: WorldStore = (window.parent.waybillWorld ??= loadWorld());
