import { configure } from 'arktype/config';

// The content security policy forbids `new Function`, and Hermes loads arktype faster without it.
configure({ jitless: true });
