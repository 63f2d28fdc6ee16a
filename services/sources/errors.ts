export { SourceError, type SourceErrorCode } from '../../domain/sources/errors';
