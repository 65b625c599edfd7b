import type { Person } from '@/schemas/accounts';

/** The person whom a sheet is about, and where the learner came across them. */
export interface Subject {
  person: Person;
  roomId?: string;
  isBlocked?: boolean;
}

export interface SubjectProps {
  subject: Subject;
  onClose: () => void;
}
