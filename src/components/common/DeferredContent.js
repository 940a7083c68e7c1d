import { useDeferredValue } from 'react';

/** Renders `children` in the background after the first paint. For content that starts off screen. */
const DeferredContent = ({ isDeferred = true, children }) =>
  useDeferredValue(true, !isDeferred) && children;

export default DeferredContent;
