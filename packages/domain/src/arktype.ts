// The configuration must be evaluated before arktype is, so all code imports arktype from here.
import './arktype-config';

export { type, type Type, type ArkError, type Out } from 'arktype';
