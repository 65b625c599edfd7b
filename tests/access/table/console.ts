import { ALLOWED, forEveryone, route, STAFF_ONLY } from '../rows';

const open = forEveryone(ALLOWED);
const staffOnly = forEveryone(STAFF_ONLY);
const aboutOwner = ({ owner }) => ({ param: owner.id });
const signInForm = ({ caller }) => ({
  body: new URLSearchParams({ email: caller.email, code: '000000' }),
});

export const rows = [
  route('GET', '/console/', open),
  route('GET', '/console/style.css', open),
  route('GET', '/console/inter/:weight', { input: () => ({ param: '400' }), ...open }),
  route('GET', '/console/sign-in', open),
  route('POST', '/console/sign-in', { input: signInForm, ...open }),
  route('POST', '/console/sign-in/code', { input: signInForm, ...forEveryone(401) }),
  route('POST', '/console/sign-out', staffOnly),
  route('GET', '/console', staffOnly),
  route('GET', '/console/people', staffOnly),
  route('GET', '/console/people/:id', { input: aboutOwner, ...staffOnly }),
  route('POST', '/console/people/:id', { input: aboutOwner, ...staffOnly }),
  route('GET', '/console/rooms', staffOnly),
  route('POST', '/console/rooms/:id/close', staffOnly),
  route('GET', '/console/record', staffOnly),
];
