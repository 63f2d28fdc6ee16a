import type { TestServices } from './createTestServices';

export const advanceClock = ({ clock }: TestServices, milliseconds: number) =>
  clock.setNow(clock.getNow() + milliseconds);
