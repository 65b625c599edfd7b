export const TEST_LOGINS = {
  newcomer: { email: 'new@saywren.test', label: 'New learner' },
  spanishLearner: { email: 'robin@saywren.test', label: 'Robin, weeks of Spanish' },
  englishLearner: { email: 'paloma@saywren.test', label: 'Paloma, weeks of English' },
  moderator: { email: 'moderator@saywren.test', label: 'Moderator' },
};

export function isTestLogin(address: string): boolean {
  return Object.values(TEST_LOGINS).some(({ email }) => email === address);
}
