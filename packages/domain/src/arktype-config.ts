import { configure } from 'arktype/config';

// Only Node compiles the validators, which makes them several times faster. In the app, the content
// security policy forbids `new Function`, and Hermes loads arktype faster without it.
configure({ jitless: globalThis.process?.versions?.node === undefined });
