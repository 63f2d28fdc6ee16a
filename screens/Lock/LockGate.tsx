import type { PropsWithChildren } from 'react';

export const LockGate = ({ children }: PropsWithChildren) => children;
