import { Notice } from '@/components/Notice';

/** Goes above the command, so it is read before the command is copied. */
export function DisruptionWarning({ warning }: { warning: string | null }) {
  return warning === null ? null : <Notice tone="warning">{`Disruptive. ${warning}`}</Notice>;
}
