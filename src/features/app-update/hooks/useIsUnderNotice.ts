import { createContext, useContext } from 'react';

export const UnderNoticeContext = createContext(false);

/** Whether the update notice hides the app, so that its user sees nothing of the screen in front. */
export const useIsUnderNotice = () => useContext(UnderNoticeContext);
