import { Banner } from './Banner';
import { BottomBar } from './BottomBar';
import { Button, type ButtonProps } from './Button';

interface SubmitBarProps extends ButtonProps {
  /** Why the last submission failed. */
  error?: string | null;
}

/** The `footer` of a form screen: its main button, below the error of the last submission. */
export function SubmitBar({ error, ...buttonProps }: SubmitBarProps) {
  return (
    <BottomBar>
      {error ? <Banner tone="critical" message={error} /> : null}
      <Button {...buttonProps} />
    </BottomBar>
  );
}
