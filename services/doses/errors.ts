export { DoseError, type DoseErrorCode } from '../../domain/doses/errors';
