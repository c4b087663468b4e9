import {createRoot, type Root} from 'react-dom/client';
import 'virtual:fonts.css';
import {App} from '../App';
import {type Core, coreOf} from '../src/core';
import type {Platform} from '../src/services/ports';
import './page.css';
import {claimIfFree} from './tabs/claim';
import {handOverOnRequest, hasHandedOver} from './tabs/handOver';
import {OtherTabContainer} from './tabs/OtherTabContainer';
import {hasLocks, type WriteLock} from './tabs/writeLock';

/** Starts the app in the page's `#app` element. */
type Mount = (platform: Platform) => Core;

async function becomeWritingTab(root: Root): Promise<WriteLock> {
  const handedOver = hasHandedOver();
  const claim = await claimIfFree();
  if ('lock' in claim) {
    return claim.lock;
  }
  return new Promise(onLock =>
    root.render(
      <OtherTabContainer firstStatus={claim.other} {...{handedOver, onLock}} />,
    ),
  );
}

/** Resolves once no other tab runs the app. Until then the page offers to take over. */
export async function awaitTurn(): Promise<Mount> {
  const element = document.getElementById('app');
  if (!element) {
    throw new Error('The page has no element with the id "app".');
  }
  const root = createRoot(element);
  const mount: Mount = platform => {
    root.render(<App platform={platform} />);
    return coreOf(platform);
  };
  if (!(await hasLocks())) {
    return mount;
  }
  const lock = await becomeWritingTab(root);
  return platform => {
    const core = mount({
      ...platform,
      openStorage: name => lock.guard(platform.openStorage(name)),
    });
    handOverOnRequest(core, lock, root);
    return core;
  };
}
