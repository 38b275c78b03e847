import { useTranslation } from 'react-i18next';

import { useHasElapsed } from '../../hooks/useHasElapsed';
import { Button, type ButtonProps } from '../ui';

const DOUBLE_TAP_WINDOW_MS = 500;

/** Replaces "Next" in place, so it starts disabled: a double tap must not skip the review. */
export function FinishButton(props: Pick<ButtonProps, 'onPress' | 'style'>) {
  const { t } = useTranslation('workflows');
  const isEnabled = useHasElapsed(DOUBLE_TAP_WINDOW_MS);

  return <Button {...props} label={t('run.finish')} isDisabled={!isEnabled} />;
}
