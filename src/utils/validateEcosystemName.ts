import { ECOSYSTEM_NAME_LENGTH } from '../api/ecosystems';
import { i18n } from '../i18n';
import { getTrimmedLength } from './getTrimmedLength';

/** Returns true, or the error to show beside the field. */
export function validateEcosystemName(name: string): true | string {
  const { minimum, maximum } = ECOSYSTEM_NAME_LENGTH;
  const length = getTrimmedLength(name);
  return (
    (length >= minimum && length <= maximum) ||
    i18n.t('entry:validation.ecosystemNameLength', { minimum, maximum })
  );
}
