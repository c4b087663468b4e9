import {createContext, type ReactNode} from 'react';

/** What navigation puts around a screen, so that no view has to know where it is shown. */
export interface Chrome {
  tabs: 'bar' | 'rail' | 'none';
  /** Absent at the root of a stack. */
  onBack?: () => void;
  /** Hears the screen's title, to name the browser's tab. */
  onTitle?: (title: string) => void;
  /** Above the content of every screen. */
  banner?: ReactNode;
  /** In the header, on wide windows. */
  accountArea?: ReactNode;
}

export const ChromeContext = createContext<Chrome>({tabs: 'none'});
