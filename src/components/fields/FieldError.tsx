import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/tokens';

import { IconText } from '../icons/IconText';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <IconText icon={CircleAlert} align="top" gap={spacing.xs} variant="label" color="error">
      {message}
    </IconText>
  );
}
